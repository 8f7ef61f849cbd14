import { readFileSync, statSync } from 'node:fs';
import { NOT_FOUND, type Folder } from '../folder';
import { fileLimitProblem } from '../limits';
import { quote, type Findings, type Problem } from '../problems';
import { COLUMNS, fileOf, OPTIONAL_TABLES, type TableName } from './columns';
import { columnKey, readSheet, type SheetRow } from './csv';
import { Row } from './row';

// What umlauts turn into when a file is opened or saved with the wrong character set.
const DAMAGED_TEXT = /[\ufffdŸ\0-\x08\x0e-\x1f\x80-\x9f]|Ã[¤¶¼„–œ©]|â€|Â[°©§]/;
const NOTES = /^(#|note|notiz|remark|comment|kommentar|bemerkung|anmerkung)/i;
const SPREADSHEET_ERROR = /^#(NAME\?|(REF|BEZUG|VALUE|WERT|DIV\/0)!|N\/A|NV|#+)$/;

/** The column that each cell of the header names, if any. */
function matchColumns(table: TableName, header: SheetRow, findings: Findings) {
  const byKey = new Map(COLUMNS[table].map(column => [columnKey(column), column]));
  const matched = header.cells.map(name => byKey.get(columnKey(name)));
  const absent = COLUMNS[table].filter(column => !matched.includes(column));

  return header.cells.map((name, index) => {
    const column = matched[index];
    const place = { file: fileOf(table), row: header.number, column: name };
    if (column && matched.indexOf(column) === index) return column;
    if (name === '' || NOTES.test(name)) return undefined;
    if (column) {
      findings.problems.push({ ...place, message: 'the header has this column twice' });
    } else if (absent.length > 0) {
      // It may be one of the absent columns, misspelt, whose texts would silently be lost.
      const message = `is unknown. Is it ${absent.join(' or ')}? Start a column of notes with "#"`;
      findings.problems.push({ ...place, message });
    } else {
      findings.notices.push({ ...place, message: 'is unknown and was left out' });
    }
    return undefined;
  });
}

function checkCharacters(row: Row, columns: readonly string[]): void {
  for (const column of columns) {
    const text = row.text(column);
    const damaged = text.split(/\s/).find(word => DAMAGED_TEXT.test(word));
    if (damaged) {
      const cure = 'open the original as UTF-8 and save it as "CSV UTF-8"';
      row.report(column, `${quote(damaged)} has damaged characters: ${cure}`);
    } else if (SPREADSHEET_ERROR.test(text)) {
      row.report(column, `holds the spreadsheet's error ${text} in place of its text`);
    }
  }
}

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
