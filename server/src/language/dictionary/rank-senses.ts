import { getZipfFrequency } from '../text/word-frequency';
import { listBaseForms } from './base-forms';
import type { CandidateSense } from './sense';
import type { TermContext } from './sentence-context';

// Weights are on the scale of `CandidateSense.prior`.
const PART_OF_SPEECH_WEIGHT = 4;
const KEYWORD_WEIGHT = 1.2;
/** A keyword counts fully up to the first Zipf frequency, and not at all from the second. */
const KEYWORD_ZIPF_RANGE = { informative: 5, uninformative: 6 };

/** Sorts `candidates` by how well they fit `context`, best first. */
export function rankSenses(candidates: CandidateSense[], context?: TermContext): CandidateSense[] {
  return candidates
    .map((sense) => ({ sense, score: sense.prior + (context ? scoreContext(sense, context) : 0) }))
    .sort((first, second) => second.score - first.score)
    .map(({ sense }) => sense);
}

function scoreContext(sense: CandidateSense, { partOfSpeech, keywords }: TermContext): number {
  const senseWords = collectWordForms(`${sense.definition} ${sense.example} ${sense.relatedText}`);
  const overlap = keywords
    .filter((keyword) => senseWords.has(keyword))
    .reduce((sum, keyword) => sum + getInformativeness(keyword), 0);
  return (
    KEYWORD_WEIGHT * overlap + (sense.partOfSpeech === partOfSpeech ? PART_OF_SPEECH_WEIGHT : 0)
  );
}

function collectWordForms(text: string): Set<string> {
  const words = new Set(text.toLowerCase().match(/[a-z]{3,}/g));
  return new Set(
    [...words].flatMap((word) => [word, ...listBaseForms(word).map(({ lemma }) => lemma)]),
  );
}

function getInformativeness(word: string): number {
  const { informative, uninformative } = KEYWORD_ZIPF_RANGE;
  const share = (uninformative - getZipfFrequency(word)) / (uninformative - informative);
  return Math.min(1, Math.max(0, share));
}
