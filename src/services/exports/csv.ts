import Papa from 'papaparse';

export type Table = (string | number | null)[][];

interface Region {
  decimalSeparator: string | null;
  regionCode: string | null;
}

/** The library's own pattern misses a formula that runs over two lines, and full-width signs. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** Spreadsheets split on semicolons wherever the comma is the decimal sign, and in Switzerland. */
const delimiterIn = ({ decimalSeparator, regionCode }: Region) =>
  decimalSeparator === ',' || regionCode === 'CH' ? ';' : ',';

/** Without the byte order mark, Excel garbles accents. */
export const toCsv = (table: Table, region: Region) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(table, {
    delimiter: delimiterIn(region),
    escapeFormulae: FORMULA,
    // Some spreadsheets split on all three at once.
    quotes: (cell) => /[,;\t]/.test(String(cell)),
  });
