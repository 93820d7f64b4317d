import { splitAtEmphases } from './splitAtEmphases';

function bracketEmphases(text: string, emphases: string[]): string {
  return splitAtEmphases(text, emphases)
    .map((segment) => (segment.isEmphasized ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitAtEmphases', () => {
  it('skips a match inside a word', () => {
    expect(bracketEmphases('It only depends on us.', ['on'])).toBe('It only depends [on] us.');
  });

  it('emphasizes nothing if the text lacks the emphasis', () => {
    expect(bracketEmphases('We met.', ['spoke'])).toBe('We met.');
  });

  it('emphasizes every correction, in the order of the text', () => {
    expect(bracketEmphases('I agree it depends on us.', ['depends on', 'agree'])).toBe(
      'I [agree] it [depends on] us.',
    );
  });

  it('repeats no word of two emphases that overlap', () => {
    expect(bracketEmphases('I am an engineer for now.', ['an engineer', 'engineer for'])).toBe(
      'I am [an engineer][ for] now.',
    );
  });

  it('keeps eight words on each side', () => {
    expect(bracketEmphases('1 2 3 4 5 6 7 8 9 on 1 2 3 4 5 6 7 8 9', ['on'])).toBe(
      '… 2 3 4 5 6 7 8 9 [on] 1 2 3 4 5 6 7 8 …',
    );
  });
});
