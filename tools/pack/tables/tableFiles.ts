import type { Folder } from '../folder';
import type { Findings } from '../problems';
import { COLUMNS, fileOf, type TableName } from './columns';

const TABLE_FILES = Object.keys(COLUMNS).map(fileOf);
const SPREADSHEET = /\.(csv|csv\.txt|tsv|xlsx?|ods|numbers)$/i;

const unreadSpreadsheets = (folder: Folder): string[] =>
  folder
    .names()
    .filter(name => SPREADSHEET.test(name) && !TABLE_FILES.includes(name.toLowerCase()));

export const isAbsent = (folder: Folder, table: TableName): boolean =>
  !folder.names().some(name => name.toLowerCase() === fileOf(table));

/** A file that was meant as this table, such as "sources.xlsx" or "My tour - sources.csv". */
export function misnamedTable(folder: Folder, table: TableName): string | undefined {
  const word = new RegExp(`(?<!\\p{L})${table.replace(/s$/, '')}s?(?!\\p{L})`, 'iu');
  return unreadSpreadsheets(folder).find(name => word.test(name));
}

export function noteUnreadTables(folder: Folder, findings: Findings): void {
  const message = `was left out; the tables are ${TABLE_FILES.join(', ')}`;
  findings.notices.push(...unreadSpreadsheets(folder).map(file => ({ file, message })));
}
