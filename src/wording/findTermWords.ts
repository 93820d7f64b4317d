import { findWords, getTermKey, type WordSpan } from '@offcuff/domain';

/** Room for the object of a split phrasal verb: `push the date back`. */
const MAX_GAP_WORD_COUNT = 3;
const REGULAR_ENDING = /^.?(?:s|es|ed|ing)$/;
const CLAUSE_BOUNDARY = /[.!?;\n]/;
/** In a term such as `keep someone posted`, these stand for other words. */
const PLACEHOLDER_KEYS = new Set(['someone', "someone's", 'somebody', 'something', 'your', 'its']);

/** The irregular verbs that phrasal verbs and idioms most often start with. */
const IRREGULAR_FORMS = new Map([
  ['be', ['am', 'is', 'are', 'was', 'were', 'been', 'being']],
  ['break', ['broke', 'broken']],
  ['bring', ['brought']],
  ['catch', ['caught']],
  ['come', ['came']],
  ['do', ['did', 'done']],
  ['draw', ['drew', 'drawn']],
  ['fall', ['fell', 'fallen']],
  ['find', ['found']],
  ['get', ['got', 'gotten']],
  ['give', ['gave', 'given']],
  ['go', ['went', 'gone']],
  ['have', ['has', 'had']],
  ['hold', ['held']],
  ['keep', ['kept']],
  ['lay', ['laid']],
  ['leave', ['left']],
  ['make', ['made']],
  ['pay', ['paid']],
  ['run', ['ran']],
  ['stand', ['stood']],
  ['take', ['took', 'taken']],
  ['think', ['thought']],
]);

interface KeyedWord extends WordSpan {
  key: string;
}

/**
 * Returns the words of the first use of `term` in `text`, which may be split or inflected, or an
 * empty list. It needs no connection. The server's dictionary decides what counts as a use.
 */
export function findTermWords(text: string, term: string): WordSpan[] {
  const [firstKey, ...laterKeys] = findKeyedWords(term)
    .map(({ key }) => key)
    .filter((key) => !PLACEHOLDER_KEYS.has(key));
  const words = findKeyedWords(text);

  for (const [index, word] of words.entries()) {
    const isStart = firstKey !== undefined && isFormOf(word.key, firstKey);
    const laterWords = isStart ? findLaterWords(words.slice(index + 1), laterKeys) : null;
    if (laterWords && !CLAUSE_BOUNDARY.test(text.slice(word.end, laterWords.at(-1)?.start ?? 0))) {
      return [word, ...laterWords];
    }
  }
  return [];
}

function findKeyedWords(text: string): KeyedWord[] {
  return findWords(text).map((word) => ({ ...word, key: getTermKey(word.text) }));
}

/** Returns one word per key, in order, with at most `MAX_GAP_WORD_COUNT` words before each. */
function findLaterWords(words: KeyedWord[], [termKey, ...laterKeys]: string[]): KeyedWord[] | null {
  if (termKey === undefined) {
    return [];
  }
  const index = words
    .slice(0, MAX_GAP_WORD_COUNT + 1)
    .findIndex(({ key }) => isFormOf(key, termKey));
  const word = words[index];
  const laterWords = word && findLaterWords(words.slice(index + 1), laterKeys);
  return word && laterWords ? [word, ...laterWords] : null;
}

function isFormOf(wordKey: string, termKey: string): boolean {
  if (wordKey === termKey || IRREGULAR_FORMS.get(termKey)?.includes(wordKey)) {
    return true;
  }
  const stem = termKey.replace(/[ey]$/, '');
  return (
    stem.length > 1 && wordKey.startsWith(stem) && REGULAR_ENDING.test(wordKey.slice(stem.length))
  );
}
