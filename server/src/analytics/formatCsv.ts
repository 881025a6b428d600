import {stringify} from 'csv-stringify/sync';

export type CsvCell = string | number | null;

const FORMULA_START = /^[=+\-@＝＋－＠]/;
/** Text that Excel may convert: `007`, `1-2`, `(5)`, `#N/A`, `май 5`, `ИСТИНА`. */
const CONVERTIBLE_PATTERNS = [
  /^\P{L}/u,
  /^(янв|фев|мар|апр|ма[йя]|июн|июл|авг|сен|окт|ноя|дек)\p{L}*[\s.,/-]*\d/iu,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\p{L}*[\s.,/-]*\d/iu,
  /^(true|false|истина|ложь)$/iu,
];

/**
 * Keeps a user's text as text in a spreadsheet, which quoting alone does not. A leading tab is invisible and
 * stops conversion. A formula gets an apostrophe instead, because an importer may trim white space.
 */
export function escapeUserText(text: string): string {
  if (FORMULA_START.test(text)) {
    return `'${text}`;
  }
  return CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text))
    ? `\t${text}`
    : text;
}

/** A Russian Excel splits on semicolons, and reads a file without a BOM as Windows-1251. */
export function formatCsv(rows: CsvCell[][]): string {
  return stringify(rows, {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\t,]/,
  });
}
