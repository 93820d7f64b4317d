import { stringify } from 'csv-stringify/sync';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Anki reads these lines as its import options. */
const ANKI_HEADER = '#separator:Comma\n#html:false\n#columns:Front,Back\n';

interface WordContent {
  term: string;
  definition: string;
  example: string;
}

/** Returns one two-sided card per entry. A cell that starts like a formula gets a leading `'`. */
export function formatWordbookCsv(entries: WordContent[]): string {
  // Anki skips a line that starts with an unquoted `#`.
  const rows = stringify(entries.map(createCard), { quoted: true, escape_formulas: true });
  return `${BYTE_ORDER_MARK}${ANKI_HEADER}${rows}`;
}

function createCard({ term, definition, example }: WordContent): [front: string, back: string] {
  const backLines = [normalizeSpacing(definition), example && `“${normalizeSpacing(example)}”`];
  return [normalizeSpacing(term), backLines.filter(Boolean).join('\n')];
}

/** Some locales split cells at `;`, so no formula may directly follow one, or a tab or newline. */
function normalizeSpacing(text: string): string {
  return text.replaceAll(';', '; ').replaceAll(/\s+/g, ' ').trim();
}
