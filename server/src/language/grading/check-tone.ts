import { getZipfFrequency } from '../text/word-frequency';
import type { Comparison } from './comparison';
import { GRADING_WORDS } from './grading-words';
import { normalizeAnswer } from './normalize-answer';
import { hasSameWord } from './sentence/word';

const OPPOSITE_TONES = { formal: 'casual', casual: 'formal' } as const;
/** How many words may come before the last word of a fault: `messed the invoice up`. */
const MAX_GAP_LENGTH = 3;
const MIN_RARE_VERB_LENGTH = 7;
const MAX_RARE_VERB_ZIPF = 3.7;

/** Refuses a tone shift with wording in the opposite tone that no accepted answer has. */
export function checkTone(comparison: Comparison): string | null {
  const { targetTone } = comparison.task;
  if (!targetTone) {
    return null;
  }
  const wrongTone = OPPOSITE_TONES[targetTone];
  const marker = findMarker(comparison, GRADING_WORDS[wrongTone]);
  if (marker) {
    return `“${marker}” sounds too ${wrongTone} here.`;
  }
  const wording = targetTone === 'formal' ? findPhrasalVerb(comparison) : findRareVerb(comparison);
  return wording ? `“${wording}” may still sound too ${wrongTone} here.` : null;
}

function findMarker({ task, answerText }: Comparison, markers: string[]): string | undefined {
  const answer = normalizeAnswer(answerText);
  const acceptedAnswers = task.acceptedAnswers.map(normalizeAnswer);
  const isUnaccepted = (isIn: (text: string) => boolean): boolean =>
    isIn(answer) && !acceptedAnswers.some(isIn);
  return (
    task.faults.find((fault) => isUnaccepted((text) => containsFault(text, fault))) ??
    markers.find((marker) => isUnaccepted((text) => ` ${text} `.includes(` ${marker} `)))
  );
}

/** The last word of a fault may be set apart: `dive right in`, `mix the terms up`. */
function containsFault(normalizedText: string, fault: string): boolean {
  const faultWords = normalizeAnswer(fault).split(' ');
  const lastWord = faultWords.pop() ?? '';
  const words = normalizedText.split(' ');
  return words.some((_, startIndex) => {
    const gapIndex = startIndex + faultWords.length;
    return (
      words.slice(startIndex, gapIndex).join() === faultWords.join() &&
      words.slice(gapIndex, gapIndex + MAX_GAP_LENGTH + 1).includes(lastWord)
    );
  });
}

function findPhrasalVerb({ answer, acceptedAnswers }: Comparison): string | undefined {
  const acceptedTerms = acceptedAnswers.flatMap(({ words }) => words).flatMap(({ terms }) => terms);
  return answer.words
    .filter(({ normal }) => GRADING_WORDS.particles.has(normal))
    .flatMap(({ terms, normal }) => terms.filter((term) => term.endsWith(` ${normal}`)))
    .find((term) => !acceptedTerms.includes(term) && !GRADING_WORDS.formalPhrasalVerbs.has(term));
}

/** Returns a new verb that is long and rare in speech: `disseminate`. */
function findRareVerb({ answer, acceptedAnswers }: Comparison): string | undefined {
  return answer.words
    .filter((word) => !acceptedAnswers.some(({ words }) => hasSameWord(words, word)))
    .find(
      ({ lemma, partOfSpeech }) =>
        partOfSpeech === 'VERB' &&
        lemma.length >= MIN_RARE_VERB_LENGTH &&
        getZipfFrequency(lemma) <= MAX_RARE_VERB_ZIPF,
    )?.text;
}
