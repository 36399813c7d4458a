import { eq, sql } from 'drizzle-orm';

import type { SettingsRepository } from '@/operations/repository';

import type { DrizzleDatabase } from './connection';
import { businessProfiles, numberingSettings, settings, usedSeries } from './schema/settings';
import { requireRow } from './sqlHelpers';

export function createSettingsRepository(db: DrizzleDatabase): SettingsRepository {
  const profileQuery = db.select().from(businessProfiles).prepare();
  const settingsQuery = db.select().from(settings).prepare();
  const numberingByType = db
    .select()
    .from(numberingSettings)
    .where(eq(numberingSettings.type, sql.placeholder('type')))
    .prepare();
  const usedSeriesQuery = db.select().from(usedSeries).orderBy(usedSeries.type, usedSeries.prefix).prepare();

  return {
    hasProfile() {
      return db.select({ id: businessProfiles.id }).from(businessProfiles).get() !== undefined;
    },

    getProfile() {
      return requireRow(profileQuery.get(), 'BusinessProfile');
    },

    saveProfile(profile) {
      db.insert(businessProfiles)
        .values(profile)
        .onConflictDoUpdate({ target: businessProfiles.id, set: profile })
        .run();
    },

    getSettings() {
      return requireRow(settingsQuery.get(), 'Settings').value;
    },

    saveSettings(value) {
      db.insert(settings)
        .values({ id: 1, value })
        .onConflictDoUpdate({ target: settings.id, set: { value } })
        .run();
    },

    getNumberingSetting(type) {
      return requireRow(numberingByType.get({ type }), 'NumberingSetting');
    },

    saveNumberingSetting(setting) {
      db.insert(numberingSettings)
        .values(setting)
        .onConflictDoUpdate({ target: numberingSettings.type, set: setting })
        .run();
    },

    listUsedSeries() {
      return usedSeriesQuery.all();
    },

    saveUsedSeries(series) {
      db.insert(usedSeries)
        .values(series)
        .onConflictDoUpdate({ target: [usedSeries.type, usedSeries.prefix], set: series })
        .run();
    },
  };
}
