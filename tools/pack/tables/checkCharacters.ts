import { quote } from '../problems';
import type { Row } from './row';

// What umlauts turn into when a file is opened or saved with the wrong character set.
const DAMAGED_TEXT =
  /[\ufffdŸ\0-\x08\x0e-\x1f\x80-\x9f]|Ã[¤¶¼„–œ©]|â€|Â[°©§]|\p{Ll}„\p{Ll}|\p{Ll}[§Ž]|\p{L}Š\p{Ll}|[€†]\p{Ll}{2}/u;
const SPREADSHEET_ERROR = /^#(NAME\?|(REF|BEZUG|VALUE|WERT|DIV\/0)!|N\/A|NV|#+)$/;

/** Reports cells whose text a spreadsheet has destroyed. */
export function checkCharacters(row: Row, columns: readonly string[]): void {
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
