import { findWords } from '@offcuff/domain';

const MAX_CONTEXT_WORD_COUNT = 8;

interface EmphasizedText {
  before: string;
  emphasized: string;
  after: string;
}

/**
 * Splits `text` at the first whole-word `emphasis`, or at its start if there is none. A transcript
 * can run on with no punctuation, so each side is shortened to a few words.
 */
export function splitAtEmphasis(text: string, emphasis: string): EmphasizedText {
  const words = findWords(text);
  const match = words.find(
    ({ start }) =>
      text.startsWith(emphasis, start) &&
      !words.some(
        (word) => word.start < start + emphasis.length && start + emphasis.length < word.end,
      ),
  );
  const start = match?.start ?? 0;
  const end = match ? start + emphasis.length : 0;

  const wordsBefore = words.filter((word) => word.end <= start);
  const wordsAfter = words.filter((word) => word.start >= end);
  const lastOmittedWord = wordsBefore.at(-MAX_CONTEXT_WORD_COUNT - 1);
  const firstOmittedWord = wordsAfter.at(MAX_CONTEXT_WORD_COUNT);
  return {
    before: (lastOmittedWord ? '…' : '') + text.slice(lastOmittedWord?.end, start),
    emphasized: text.slice(start, end),
    after: text.slice(end, firstOmittedWord?.start) + (firstOmittedWord ? '…' : ''),
  };
}
