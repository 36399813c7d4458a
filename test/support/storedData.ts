import type { SqlValue } from '@/db/connection';
import { createMemoryPickedFile } from '@/dev/standIns/memoryFileStore';
import { commitBackup } from '@/operations/backup/commitBackup';
import { exportBackup } from '@/operations/backup/exportBackup';
import { stageBackup } from '@/operations/backup/stageBackup';
import type { Services } from '@/operations/services';

import { type TestPhone } from './testPhone';

const DEVICE_TABLES = ['BackupStatus', 'EditorDraft'];

/** Every row of every table that a backup covers, in a stable order. */
export function dumpTables({ connection }: TestPhone) {
  const tableNames = connection
    .executeSql(`select name from sqlite_schema where type = 'table'`)
    .flat()
    .map(String);
  const dumpTable = (name: string) =>
    connection
      .executeSql(`select * from "${name}"`)
      .map((row) => row.map(parseJsonCell))
      .sort((first, second) => first.slice(0, 2).join().localeCompare(second.slice(0, 2).join()));
  return Object.fromEntries(
    tableNames.filter((name) => !DEVICE_TABLES.includes(name)).map((name) => [name, dumpTable(name)]),
  );
}

/** Makes the comparison of JSON columns independent of their key order. */
function parseJsonCell(cell: SqlValue) {
  return typeof cell === 'string' && /^\{"\w+":.*\}$/.test(cell) ? JSON.parse(cell) : cell;
}

export async function exportBackupText(services: Services) {
  return services.files.readText(await exportBackup(services));
}

export async function restoreBackupText(services: Services, text: string) {
  await commitBackup(services, await stageBackup(services, createMemoryPickedFile(Buffer.from(text))));
}
