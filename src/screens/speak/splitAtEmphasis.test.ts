import { splitAtEmphasis } from './splitAtEmphasis';

describe('splitAtEmphasis', () => {
  it('skips a match inside a word', () => {
    expect(splitAtEmphasis('It only depends on us.', 'on')).toEqual({
      before: 'It only depends ',
      emphasized: 'on',
      after: ' us.',
    });
  });

  it('emphasizes nothing if the text lacks the emphasis', () => {
    expect(splitAtEmphasis('We met.', 'spoke')).toEqual({
      before: '',
      emphasized: '',
      after: 'We met.',
    });
  });

  it('keeps eight words on each side', () => {
    expect(splitAtEmphasis('1 2 3 4 5 6 7 8 9 on 1 2 3 4 5 6 7 8 9', 'on')).toEqual({
      before: '… 2 3 4 5 6 7 8 9 ',
      emphasized: 'on',
      after: ' 1 2 3 4 5 6 7 8 …',
    });
  });
});
