import { describe, expect, it } from 'vitest';

import { formatWordbookCsv } from './wordbook-csv';

const ANKI_HEADER = '\uFEFF#separator:Comma\n#html:false\n#columns:Front,Back\n';

function formatRow(fields: { term?: string; definition?: string; example?: string }) {
  const entry = { term: 'plan', definition: 'an idea', example: '', ...fields };
  return formatWordbookCsv([entry]).slice(ANKI_HEADER.length);
}

describe('formatWordbookCsv', () => {
  it('starts with Anki’s import options', () => {
    expect(formatWordbookCsv([])).toBe(ANKI_HEADER);
  });

  it('puts the example under the definition', () => {
    expect(formatRow({ example: 'We have a plan.' })).toBe('"plan","an idea\n“We have a plan.”"\n');
  });

  it('keeps commas and quotation marks inside their cell', () => {
    expect(formatRow({ definition: 'say "no", politely' })).toBe('"plan","say ""no"", politely"\n');
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '＝1+1', ' =1+1', '\t=1+1', '\r\n=1+1'])(
    'escapes the formula %j in both columns',
    (text) => {
      const expectedCell = `"'${text.trim()}"`;

      expect(formatRow({ term: text, definition: text })).toBe(`${expectedCell},${expectedCell}\n`);
    },
  );

  it('lets no formula follow a semicolon or a line break', () => {
    expect(formatRow({ definition: 'a;=1\n=2' })).toBe('"plan","a; =1 =2"\n');
  });
});
