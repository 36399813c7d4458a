import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';
import { AppState } from 'react-native';
import initSqlJs from 'sql.js';

import type { SqlValue } from '@/db/connection';
import { createSqlJsConnection } from '@/dev/standIns/sqlJsConnection';
import { advanceTimers, drawStroke, pressButtons, typeText } from '@/test/support/appDriver';
import { addCacheFile, fakeDisk } from '@/test/support/fakeExpoFileSystem';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/support/fakeExpoFileSystem'));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => 'inkslip://',
  createURL: (path: string) => `inkslip://${path}`,
  addEventListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
// Only Metro has `require.context`; this reads the same directory.
jest.mock('@/components/root/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

const openStatements = new Set<object>();

beforeAll(async () => {
  const { executeSql } = createSqlJsConnection(new (await initSqlJs()).Database());
  function prepareSync(source: string) {
    const statement = {
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => executeSql(source, parameters),
      }),
      finalizeSync: () => void openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  }
  (openDatabaseSync as jest.Mock).mockReturnValue({ prepareSync, closeSync: jest.fn() });
  (printToFileAsync as jest.Mock).mockImplementation(async ({ html: markup }) =>
    addCacheFile('Print/output.pdf', markup),
  );
  AppState.currentState = 'active';
  jest.requireActual('@/index');
});

beforeEach(async () => {
  jest.useFakeTimers();
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0]!;
  render(<RootComponent />);
  await advanceTimers();
});

describe('the release entry with the real adapters', () => {
  it('goes from onboarding to a shared, signed PDF', async () => {
    await typeText('Business name', 'Brightline Electric');
    await pressButtons('Continue', 'New receipt');
    await typeText('Client', 'Maple Dental');
    await typeText('Amount received', '80');
    await pressButtons('Signature');
    await drawStroke();
    await pressButtons('Accept', 'Save and share');

    const [sharedUri] = jest.mocked(shareAsync).mock.calls[0]!;
    expect(sharedUri).toMatch(/^file:\/\/\/documents\/pdf\/.+\/receipt-REC-0001\.pdf$/);
    expect(fakeDisk.files.get(sharedUri)?.toString()).toMatch(/£80\.00.*class="signature-image"/s);
    expect(screen.getByText('Mark as sent?')).toBeVisible();
  });

  it('finalizes every statement', () => {
    expect(openDatabaseSync).toHaveBeenCalled();
    expect(openStatements.size).toBe(0);
  });
});
