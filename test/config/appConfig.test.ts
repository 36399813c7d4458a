import { execFileSync } from 'node:child_process';

import appConfig from '@/app.config';
import { LANGUAGES } from '@/domain/locale';
import { PALETTES } from '@/theme/colors';

describe('the release config', () => {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, cliArguments, {
    env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }: { $: object }) => $);

  it.each(['INTERNET', 'CAMERA', 'RECORD_AUDIO', 'WRITE_CONTACTS', 'SYSTEM_ALERT_WINDOW'])(
    'blocks the Android permission %s',
    (name) => {
      expect(permissions).toContainEqual({
        'android:name': `android.permission.${name}`,
        'tools:node': 'remove',
      });
    },
  );

  it('asks on iOS only for photos and contacts', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSContactsUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('has permission texts for each language', () => {
    expect(Object.keys(appConfig.locales)).toEqual(LANGUAGES);
  });

  it('shows the splash screen on the backgrounds of the theme', () => {
    const splashOptions = expect.objectContaining({
      backgroundColor: PALETTES.light.background,
      dark: expect.objectContaining({ backgroundColor: PALETTES.dark.background }),
    });
    expect(appConfig.plugins).toContainEqual(['expo-splash-screen', splashOptions]);
  });
});
