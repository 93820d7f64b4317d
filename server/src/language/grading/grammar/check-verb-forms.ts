import { getClassShare } from '../../checker/words/lexicon';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import { joinWords, type Word } from '../sentence/word';

const NEVER_BEFORE_BASE_FORM =
  /\b(?:am|is|are|was|were|be|been|have|has|had|would like|for|in|from|about|by|with)$/;
const SUBJECT_AFTER_AUXILIARY = /(?<=^(?:wh\w+ |how )?\w+) (?:i|you|we|they|he|she|it)$/;
const SKIPPED_WORD = /^(?:not|please|just|already|also|still|now|never|always|\w{4,}ly)$/;
const FORMS_OF_DO = ['do', 'does', 'did'];
const CONDITION =
  /(?:^|(\w+) )(?:if|when|whenever|while|unless|until|once|(?<=\w )after|as soon as)(?: \w+){1,2}$/;
const MIN_VERB_SHARE = 0.75;

/**
 * Refuses a verb in a form that the words before it rule out. This is stricter than the checker,
 * because the accepted answers show which words are verbs where the tagger would guess.
 */
export function checkVerbForms({ answer, acceptedAnswers }: Comparison): string | null {
  const acceptedWords = acceptedAnswers.flatMap(({ words }) => words);
  const acceptedText = ` ${joinWords(acceptedWords)} `;
  const words = answer.words.filter(({ normal }) => !SKIPPED_WORD.test(normal));
  const verb = words.find((word, index) => {
    const previousText = joinWords(words.slice(0, index));
    const isAttested = acceptedText.includes(` ${words[index - 1]?.normal} ${word.normal} `);
    const hasWrongForm =
      isInflectedForBase(word, previousText) ||
      (NEVER_BEFORE_BASE_FORM.test(previousText) && isBaseForm(word, acceptedWords));
    return (
      (hasWrongForm && !isAttested) || (word.normal === 'will' && endsInCondition(previousText))
    );
  });
  return verb ? `The verb “${verb.text}” seems to be in the wrong form.` : null;
}

/** `did you sent`, `decided to sending`. */
function isInflectedForBase({ partOfSpeech, entry }: Word, previousText: string): boolean {
  if (partOfSpeech !== 'VERB' || !entry?.verbLemma || entry.verbForms.includes('base')) {
    return false;
  }
  if (previousText.endsWith(' to')) {
    return !GRADING_WORDS.beforePrepositionTo.has(previousText.split(' ').at(-2) ?? '');
  }
  const previousWord = previousText.replace(SUBJECT_AFTER_AUXILIARY, '').split(' ').at(-1) ?? '';
  return FORMS_OF_DO.includes(previousWord) || GRADING_WORDS.modals.has(previousWord);
}

/** A word that is often a noun counts as a verb only if the accepted answers use it as nothing else. */
function isBaseForm({ normal, entry, partOfSpeech }: Word, acceptedWords: Word[]): boolean {
  const uses = acceptedWords.filter(({ lemma }) => lemma === normal);
  const isVerb =
    uses.length > 0
      ? uses.every((use) => use.partOfSpeech === 'VERB')
      : partOfSpeech !== 'ADP' && getClassShare(entry, 'VERB') >= MIN_VERB_SHARE;
  return isVerb && entry?.verbForms.join() === 'base';
}

/** Returns whether `text` ends in a condition or time word and its subject: `when the class`. */
function endsInCondition(text: string): boolean {
  const match = CONDITION.exec(text);
  return match !== null && !GRADING_WORDS.beforeQuestion.has(match[1] ?? '');
}
