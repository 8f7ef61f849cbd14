import { readFileSync, statSync } from 'node:fs';
import { NOT_FOUND, type Folder } from '../folder';
import { fileLimitProblem } from '../limits';
import { quote, type Findings, type Problem } from '../problems';
import { checkCharacters } from './checkCharacters';
import { COLUMNS, fileOf, OPTIONAL_TABLES, type TableName } from './columns';
import { readSheet } from './csv';
import { matchColumns } from './matchColumns';
import { Row } from './row';

/** Undefined where the table cannot be read, which is then reported. */
export function readTable(folder: Folder, table: TableName, findings: Findings): Row[] | undefined {
  const file = fileOf(table);
  const optional = OPTIONAL_TABLES.includes(table);
  const refuse = (problem: Omit<Problem, 'file'>): undefined =>
    void findings.problems.push({ file, ...problem });

  const found = folder.find(file);
  if (!found.ok) {
    if (optional && found.error === 'missing') return [];
    return refuse({ message: `${NOT_FOUND[found.error]} the tour folder` });
  }
  const tooLarge = fileLimitProblem(statSync(found.value).size);
  if (tooLarge) return refuse({ message: tooLarge });
  const sheet = readSheet(readFileSync(found.value), COLUMNS[table]);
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

/** A table under a wrong name would otherwise be left out without a word. */
export function noteUnreadTables(folder: Folder, findings: Findings): void {
  const known = Object.keys(COLUMNS).map(fileOf);
  for (const file of folder.names()) {
    if (!/\.(csv|xlsx?|ods)$/i.test(file) || known.includes(file.toLowerCase())) continue;
    findings.notices.push({ file, message: `was left out; the tables are ${known.join(', ')}` });
  }
}
