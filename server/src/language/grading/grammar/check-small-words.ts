import { isPlural } from '../../checker/words/word-features';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { listLocalEdits, type LocalEdit } from '../sentence/local-edits';
import { isNoun, type Word } from '../sentence/word';

const ARTICLES = ['a', 'an', 'the'];
const BEFORE_OPTIONAL_OF = ['all', 'both', 'half'];

/** Refuses a copy of an accepted wording that drops, adds or replaces one grammar word. */
export function checkSmallWords({ answer, acceptedAnswers }: Comparison): string | null {
  const [reason = null] = listLocalEdits(answer, acceptedAnswers).flatMap(
    (edit) => describeMissingWord(edit) ?? describeExtraWord(edit) ?? describeWrongWord(edit) ?? [],
  );
  return reason;
}

function describeMissingWord(edit: LocalEdit): string | null {
  const { removed, added, nextWords, hasWideContext } = edit;
  if (added || !removed || !GRADING_WORDS.grammar.has(removed.normal)) {
    return null;
  }
  const isNeeded = ARTICLES.includes(removed.normal) ? needsArticle(edit) : hasWideContext;
  return isNeeded ? `A small word seems to be missing before “${nextWords[0]?.text}”.` : null;
}

/** A plural needs no article, and a second noun can share one: `the weather and paperwork`. */
function needsArticle({ previousWords: [previousWord], nextWords }: LocalEdit): boolean {
  const head = nextWords.find((word, index) => isNoun(word) && !isNounAt(nextWords, index + 1));
  return previousWord?.partOfSpeech !== 'CCONJ' && !(head && isPlural(head));
}

function isNounAt(words: Word[], index: number): boolean {
  return words.slice(index, index + 1).some(isNoun);
}

function describeExtraWord(edit: LocalEdit): string | null {
  const { removed, added, previousWords, nextWords, hasWideContext } = edit;
  if (removed || !added || !hasWideContext || ARTICLES.includes(added.normal)) {
    return null;
  }
  const isOptional =
    added.normal === 'of' && BEFORE_OPTIONAL_OF.includes(previousWords[0]?.normal ?? '');
  const isProgressive =
    added.lemma === 'be' && nextWords.slice(0, 2).some(({ normal }) => normal.endsWith('ing'));
  return GRADING_WORDS.grammar.has(added.normal) && !isOptional && !isProgressive
    ? `“${added.text}” doesn’t seem to belong there.`
    : null;
}

function describeWrongWord(edit: LocalEdit): string | null {
  const { removed, added, previousWords, hasWideContext } = edit;
  // A preposition after a noun may depend on an earlier verb: `export it as`, `turn it into`.
  if (!removed || !added || (!hasWideContext && isNounAt(previousWords, 0))) {
    return null;
  }
  const hasBoth = (words: Set<string>): boolean =>
    words.has(removed.normal) && words.has(added.normal);
  return GRADING_WORDS.rivals.some(hasBoth) && !GRADING_WORDS.interchangeable.some(hasBoth)
    ? `We’re not sure about “${added.text}” there. We expected “${removed.text}”.`
    : null;
}
