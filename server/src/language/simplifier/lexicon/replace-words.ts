import { chooseIndefiniteArticle } from '../../text/indefinite-article';
import { pluralizeNoun } from '../../text/inflection';
import { matchLetterCase } from '../../text/letter-case';
import { hasCapital, hasTag, joinWords, parseWords, startSentence, type Word } from '../words';
import { fitsCollocates } from './collocates';
import { fitsContext } from './contexts';
import { findReplacements, type Replacement } from './lexicon';
import { classifyPastForm, type Match } from './match';
import { isProtected } from './protected-phrases';

interface Edit {
  wordCount: number;
  text: string;
}

const MIN_DISTINCTIVE_WORD_LENGTH = 4;

/** Replaces the hard words and phrases of one sentence from the lexicon. */
export function replaceWords(sentence: string): string {
  const words = parseWords(sentence);
  const output: Word[] = [];
  let nextIndex = 0;
  for (const [index, word] of words.entries()) {
    if (index < nextIndex) {
      continue;
    }
    const edit = findEdit(words, index, word, output);
    nextIndex = index + (edit?.wordCount ?? 1);
    if (edit === null) {
      output.push(word);
    } else {
      repairArticle(output.at(-1), edit.text || (words[nextIndex]?.text ?? ''));
      output.push({
        ...word,
        text: edit.text,
        hasSpaceBefore: word.hasSpaceBefore && edit.text !== '',
      });
    }
  }
  return hasCapital(words[0]) ? startSentence(joinWords(output)) : joinWords(output);
}

function findEdit(words: Word[], index: number, first: Word, output: Word[]): Edit | null {
  for (const replacement of findReplacements(words, index)) {
    const wordCount = replacement.keys.length;
    const match = {
      before: words.slice(0, index),
      first,
      after: words.slice(index + wordCount),
      plainText: replacement.text,
    };
    const isFixed = replacement.keys.some((_, offset) => isFixedWord(words, index + offset));
    if (
      isFixed ||
      !fitsContext(replacement.context, match) ||
      !fitsCollocates(replacement, match) ||
      repeatsNeighbor(replacement.text, [...output.slice(-2), ...match.after.slice(0, 2)]) ||
      mergesNouns(replacement.text, first, [...output, ...match.after])
    ) {
      continue;
    }
    const text = selectForm(replacement, match);
    if (text !== null) {
      return { wordCount, text };
    }
  }
  return null;
}

/** Names, titles, quoted words and fixed terms are never replaced. */
function isFixedWord(words: Word[], index: number): boolean {
  const word = words[index];
  const startsName = hasTag(word, 'PROPN') && hasCapital(words[index + 1]);
  const isName = hasCapital(word) && (index > 0 || startsName);
  return isName || word?.isQuoted === true || isProtected(words, index);
}

/** Prevents `help and help` from `help and assist`: the writer meant two different things. */
function repeatsNeighbor(plainText: string, neighbors: Word[]): boolean {
  const stem = plainText.slice(0, MIN_DISTINCTIVE_WORD_LENGTH);
  return neighbors.some(
    (word) =>
      word.text === plainText ||
      (stem.length === MIN_DISTINCTIVE_WORD_LENGTH && word.text.startsWith(stem)),
  );
}

/** Prevents `a country of four countries` from `a country of four nations`. */
function mergesNouns(plainText: string, first: Word, otherWords: Word[]): boolean {
  return (
    hasTag(first, 'NOUN') &&
    otherWords.some(
      ({ lemma }) => lemma !== first.lemma && [lemma, pluralizeNoun(lemma)].includes(plainText),
    )
  );
}

function selectForm({ text, participleText }: Replacement, match: Match): string | null {
  if (participleText === undefined) {
    return text;
  }
  const form = classifyPastForm(match);
  if (form === null) {
    return null;
  }
  return form === 'past' ? text : participleText;
}

/** The article may be a word of the input, or the end of a replaced phrase: `seen as a`. */
function repairArticle(word: Word | undefined, nextText: string): void {
  if (word !== undefined && (hasTag(word, 'DET') || word.text.includes(' '))) {
    word.text = word.text.replace(/(?<=^| )an?$/i, (article) =>
      matchLetterCase(chooseIndefiniteArticle(nextText), article),
    );
  }
}
