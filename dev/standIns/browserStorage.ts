import type { SqliteConnection } from '@/db/connection';
import { openRepository } from '@/db/openRepository';
import type { PlatformServices } from '@/operations/services';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

import { downloadFile } from './browserFileDialogs';
import { createMemoryFileStore, type MemoryFiles } from './memoryFileStore';
import { createSqlJsConnection } from './sqlJsConnection';

const STORAGE_KEY = 'inkslip-preview';

interface StoredState {
  databaseBytes: Uint8Array;
  files: MemoryFiles;
}

/** SQLite and files in memory, copied to IndexedDB after each write. A database from `databaseUrl` is not stored. */
export async function openBrowserStorage(
  databaseUrl: string | null,
): Promise<Pick<PlatformServices, 'database' | 'files'>> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves an asset to its URL.
  const sqlJs = await initSqlJs({ locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm') });
  const state = databaseUrl ? await downloadState(databaseUrl) : await get<StoredState>(STORAGE_KEY);
  const database = new sqlJs.Database(state?.databaseBytes);
  const files: MemoryFiles = state?.files ?? new Map();
  const { executeSql } = createSqlJsConnection(database);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function exportDatabase(): Uint8Array {
    const bytes = database.export();
    // An export reopens the database, which resets its pragmas.
    executeSql('pragma foreign_keys = on');
    return bytes;
  }

  function scheduleSave(): void {
    clearTimeout(saveTimer);
    if (!databaseUrl) {
      saveTimer = setTimeout(() => void set(STORAGE_KEY, { databaseBytes: exportDatabase(), files }));
    }
  }

  const connection: SqliteConnection = {
    executeSql(source, parameters) {
      if (!source.startsWith('select')) scheduleSave();
      return executeSql(source, parameters);
    },
  };

  return {
    files: createMemoryFileStore(files, () => new Date(), scheduleSave),
    database: {
      openRepository: () => openRepository(connection),
      shareDatabaseFile: async () => downloadFile('inkslip.db', exportDatabase(), 'application/octet-stream'),
    },
  };
}

async function downloadState(databaseUrl: string): Promise<StoredState> {
  const response = await fetch(databaseUrl);
  return { databaseBytes: new Uint8Array(await response.arrayBuffer()), files: new Map() };
}
