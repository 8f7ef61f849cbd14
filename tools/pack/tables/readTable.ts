import type { Folder } from '../folder';
import { quote, type Findings, type Problem } from '../problems';
import { checkCharacters } from './checkCharacters';
import { COLUMNS, fileOf, OPTIONAL_TABLES, type TableName } from './columns';
import { readSheet } from './csv';
import { matchColumns } from './matchColumns';
import { Row } from './row';
import { isAbsent, misnamedTable } from './tableFiles';

/** Undefined where the table cannot be read, which is then reported. */
export function readTable(folder: Folder, table: TableName, findings: Findings): Row[] | undefined {
  const file = fileOf(table);
  const optional = OPTIONAL_TABLES.includes(table);
  const refuse = (problem: Omit<Problem, 'file'>): undefined =>
    void findings.problems.push({ file, ...problem });

  if (isAbsent(folder, table)) {
    const misnamed = misnamedTable(folder, table);
    if (misnamed) {
      const cure = 'save it as "CSV UTF-8" under this name, or move it out of the folder';
      return refuse({ message: `is missing, but there is ${quote(misnamed)}: ${cure}` });
    }
    if (optional) return [];
  }
  const bytes = folder.read(file, 'the tour folder');
  if (!bytes.ok) return refuse({ message: bytes.error });
  const sheet = readSheet(bytes.value, COLUMNS[table]);
  if (!sheet.ok) return refuse(sheet.error);
  const { header, rows } = sheet.value;
  const columns = matchColumns(table, header, findings);
  if (!optional && rows.length === 0) return refuse({ message: 'has no row below its header' });

  const context = { file, headerRow: header.number, findings, missed: new Set<string>() };
  return rows.map(({ number, cells }) => {
    const named = columns.flatMap((column, index): [string, string][] =>
      column ? [[column, cells[index] ?? '']] : [],
    );
    const row = new Row(context, number, new Map(named));
    const stray = cells.find((cell, index) => cell !== '' && !header.cells[index]);
    if (stray !== undefined) {
      const cure = 'name its column, or put quotation marks around a cell that holds a comma';
      row.reportGarbled(`${quote(stray)} stands under no header: ${cure}`);
    }
    checkCharacters(row, COLUMNS[table]);
    return row;
  });
}
