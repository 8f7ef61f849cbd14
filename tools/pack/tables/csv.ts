import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { fail, succeed, type Result } from '../../../src/core/result';

export interface SheetRow {
  /** As the spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  header: SheetRow;
  rows: SheetRow[];
}

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 50;
// Excel obeys this line and does not show it as a row.
const DELIMITER_HINT = /^"?sep=."?[,;]*(\r\n|\n|\r)/i;

/** Headers match whatever their case, spaces and dashes. */
export const columnKey = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');

const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .split(/\r\n|[\r\n\v]/)
    .map(line => line.trim())
    .join('\n')
    .trim();

function parseRows(text: string, delimiter: string, to?: number): SheetRow[] {
  const records = parse(text, {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    // The search for the header also tries wrong delimiters, which must not end it.
    skip_records_with_error: to !== undefined,
  });
  return records.map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }));
}

/** The header is the row that names the most columns, and its delimiter is the file's. */
function findHeader(text: string, columns: readonly string[]) {
  const keys = new Set(columns.map(columnKey));
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(text, delimiter, HEADER_WITHIN_ROWS).map(header => {
      const named = header.cells.filter(cell => keys.has(columnKey(cell))).length;
      return { delimiter, header, named };
    }),
  );
  return candidates.filter(({ named }) => named > 0).sort((a, b) => b.named - a.named)[0];
}

export function readSheet(
  bytes: Buffer,
  columns: readonly string[],
): Result<Sheet, { row?: number; message: string }> {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  if (!encoding) return fail({ message: 'cannot be read as text: save it as "CSV UTF-8"' });
  const text = iconv.decode(bytes, encoding).replace(DELIMITER_HINT, '');
  const found = findHeader(text, columns);
  if (!found) {
    const message = `has no header row (${columns.join(', ')}), or is not saved as "CSV UTF-8"`;
    return fail({ message });
  }
  try {
    const { delimiter, header } = found;
    const rows = parseRows(text, delimiter).slice(header.number);
    return succeed({ header, rows: rows.filter(({ cells }) => cells.some(Boolean)) });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = 'has a stray or unclosed quotation mark: inside a quoted cell, write it twice';
    return fail({ row: Number(error.records) + 1, message });
  }
}
