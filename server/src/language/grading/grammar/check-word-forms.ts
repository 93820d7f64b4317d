import { isPlural } from '../../checker/words/word-features';
import type { Comparison } from '../comparison';
import { listLocalEdits, type LocalEdit } from '../sentence/local-edits';
import { isNoun, type Word } from '../sentence/word';

const NEEDS_FIXED_NUMBER = /^(?:an?|of|this|these|those|many|several|few|some|every|each|other)$/;

/** Refuses a copy of an accepted wording with another form of one word: `happily` for `happy`. */
export function checkWordForms({ answer, acceptedAnswers }: Comparison): string | null {
  const word = listLocalEdits(answer, acceptedAnswers).find(isFormChange)?.added;
  return word ? `“${word.text}” seems to be in the wrong form.` : null;
}

function isFormChange({ removed, added, previousWords, hasWideContext }: LocalEdit): boolean {
  if (!removed || !added || !hasWideContext || getRoot(removed) !== getRoot(added)) {
    return false;
  }
  const isNumberChange = isNoun(removed) && isNoun(added) && removed.lemma === added.lemma;
  return !isNumberChange || previousWords.slice(0, 1).some(fixesNumber);
}

function getRoot({ entry, lemma, normal }: Word): string {
  const baseForm = lemma === 'be' ? lemma : (entry?.verbLemma ?? entry?.singular ?? normal);
  return baseForm
    .replace(/ily$/, 'y')
    .replace(/ly$/, '')
    .replace(/(?:ing|ed|e)$/, '');
}

/** After a plural, the word is a verb that the tagger took for a noun: `students change`. */
function fixesNumber(word: Word): boolean {
  return word.partOfSpeech === 'NUM' || isPlural(word) || NEEDS_FIXED_NUMBER.test(word.normal);
}
