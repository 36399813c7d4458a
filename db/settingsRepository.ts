import { eq } from 'drizzle-orm';

import type { SettingsRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { businessProfiles, numberingSettings, settings, usedSeries } from './schema/settings';
import { requireRow } from './sqlHelpers';

export function createSettingsRepository(db: DrizzleDatabase): SettingsRepository {
  return {
    hasProfile() {
      return db.select({ id: businessProfiles.id }).from(businessProfiles).get() !== undefined;
    },

    getProfile() {
      return requireRow(db.select().from(businessProfiles).get(), 'BusinessProfile');
    },

    saveProfile(profile) {
      db.insert(businessProfiles)
        .values(profile)
        .onConflictDoUpdate({ target: businessProfiles.id, set: profile })
        .run();
    },

    getSettings() {
      return requireRow(db.select().from(settings).get(), 'Settings').value;
    },

    saveSettings(value) {
      db.insert(settings)
        .values({ id: 1, value })
        .onConflictDoUpdate({ target: settings.id, set: { value } })
        .run();
    },

    getNumberingSetting(type) {
      return requireRow(
        db.select().from(numberingSettings).where(eq(numberingSettings.type, type)).get(),
        'NumberingSetting',
      );
    },

    saveNumberingSetting(setting) {
      db.insert(numberingSettings)
        .values(setting)
        .onConflictDoUpdate({ target: numberingSettings.type, set: setting })
        .run();
    },

    listUsedSeries() {
      return db.select().from(usedSeries).orderBy(usedSeries.type, usedSeries.prefix).all();
    },

    saveUsedSeries(series) {
      db.insert(usedSeries)
        .values(series)
        .onConflictDoUpdate({ target: [usedSeries.type, usedSeries.prefix], set: series })
        .run();
    },
  };
}
