import { listBaseForms } from './base-forms';
import { parseGloss } from './parse-gloss';
import type { CandidateSense } from './sense';
import type { TermContext } from './sentence-context';
import { listSpellings } from './spellings';
import type { WordNet, WordNetSense } from './wordnet';

const SENSE_NUMBER_PENALTY = 0.5;
/** Makes a lone `meeting` the noun rather than a form of `meet`. */
const INFLECTION_PENALTY = 2;
const CAPITALIZATION_BONUS = 2;
const OFFENSIVE_LABEL = '(offensive)';

/** Returns WordNet's senses of the term `key` and of the lemmas that it could be a form of. */
export function listWordNetSenses(
  wordNet: WordNet,
  key: string,
  context?: TermContext,
): CandidateSense[] {
  const senses =
    listSpellings(key)
      .map((spelling) => findSensesOfForm(wordNet, spelling))
      .find((spellingSenses) => spellingSenses.length > 0) ?? [];

  const suitableSenses = preferSenses(
    filterProperNouns(senses, context),
    (sense) => !sense.isOffensive,
  );
  const isHeadword = (sense: WordNetSense): boolean => sense.term.toLowerCase() === key;
  const favorsHeadword =
    context?.partOfSpeech === undefined &&
    suitableSenses.some((sense) => isHeadword(sense) && sense.tagCount > 0);

  return suitableSenses.map((sense) => {
    const penalty = favorsHeadword && !isHeadword(sense) ? INFLECTION_PENALTY : 0;
    return createCandidate(sense, calculatePrior(sense, context) - penalty);
  });
}

function findSensesOfForm(wordNet: WordNet, form: string): WordNetSense[] {
  const words = form.split(' ');
  const inflectedSenses = words.flatMap((word, index) =>
    listBaseForms(word).flatMap(({ lemma, partOfSpeech }) =>
      wordNet
        .findSenses(words.with(index, lemma).join(' '))
        .filter((sense) => sense.partOfSpeech === partOfSpeech && !sense.isInstance),
    ),
  );
  return [...wordNet.findSenses(form), ...inflectedSenses];
}

function filterProperNouns(senses: WordNetSense[], context?: TermContext): WordNetSense[] {
  if (context?.letterCase === 'capitalized') {
    return senses;
  }
  const isWrittenInLowercase = context?.letterCase === 'lowercase';
  return preferSenses(
    senses.filter((sense) => !(isWrittenInLowercase && sense.isInstance)),
    (sense) => !isCapitalized(sense),
  );
}

/** Returns the senses that satisfy `isPreferred`, or all of them if none does. */
function preferSenses(
  senses: WordNetSense[],
  isPreferred: (sense: WordNetSense) => boolean,
): WordNetSense[] {
  return senses.some(isPreferred) ? senses.filter(isPreferred) : senses;
}

function isCapitalized({ term }: WordNetSense): boolean {
  return /^\p{Lu}/u.test(term);
}

function createCandidate(sense: WordNetSense, prior: number): CandidateSense {
  const { definition, example } = parseGloss(sense.gloss, sense.term);
  return {
    term: sense.term.replaceAll("'", '’'),
    partOfSpeech: sense.partOfSpeech,
    definition: sense.isOffensive ? `${OFFENSIVE_LABEL} ${definition}` : definition,
    example: sense.isOffensive ? '' : example,
    prior,
    relatedText: [sense.gloss, ...sense.relatedWords].join(' '),
  };
}

function calculatePrior(sense: WordNetSense, context?: TermContext): number {
  const matchesCapitalization = context?.letterCase === 'capitalized' && isCapitalized(sense);
  return (
    Math.log1p(sense.tagCount) -
    SENSE_NUMBER_PENALTY * Math.log(sense.senseNumber) +
    (matchesCapitalization ? CAPITALIZATION_BONUS : 0)
  );
}
