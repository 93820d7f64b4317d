import { listBaseForms } from './base-forms';
import type { LemmaIndex, LemmaSense } from './lemma-index';
import type { CandidateSense } from './sense';
import type { TermContext } from './sentence-context';
import { listSpellings } from './spellings';

/** Makes a lone `meeting` the noun rather than a form of `meet`. */
const INFLECTION_PENALTY = 2;
const CAPITALIZATION_BONUS = 2;

/** Returns the senses of the term `key` and of the lemmas that it could be a form of. */
export function listWordSenses(
  lemmas: LemmaIndex,
  key: string,
  context?: TermContext,
): CandidateSense[] {
  const senses =
    listSpellings(key)
      .map((spelling) => findSensesOfForm(lemmas, spelling))
      .find((spellingSenses) => spellingSenses.length > 0) ?? [];

  const suitableSenses = preferSenses(
    filterProperNouns(senses, context),
    (sense) => !sense.isOffensive,
  );
  const isHeadword = (sense: LemmaSense): boolean => sense.term.toLowerCase() === key;
  const favorsHeadword =
    context?.partOfSpeech === undefined &&
    suitableSenses.some((sense) => isHeadword(sense) && sense.isAttested);

  return suitableSenses.map((sense) => {
    const penalty = favorsHeadword && !isHeadword(sense) ? INFLECTION_PENALTY : 0;
    const matchesCase = context?.letterCase === 'capitalized' && isCapitalized(sense);
    return { ...sense, prior: sense.prior - penalty + (matchesCase ? CAPITALIZATION_BONUS : 0) };
  });
}

function findSensesOfForm(lemmas: LemmaIndex, form: string): LemmaSense[] {
  const words = form.split(' ');
  const inflectedSenses = words.flatMap((word, index) =>
    listBaseForms(word).flatMap(({ lemma, partOfSpeech }) =>
      lemmas
        .findSenses(words.with(index, lemma).join(' '))
        .filter((sense) => sense.partOfSpeech === partOfSpeech && !sense.isInstance),
    ),
  );
  return [...lemmas.findSenses(form), ...inflectedSenses];
}

function filterProperNouns(senses: LemmaSense[], context?: TermContext): LemmaSense[] {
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
  senses: LemmaSense[],
  isPreferred: (sense: LemmaSense) => boolean,
): LemmaSense[] {
  return senses.some(isPreferred) ? senses.filter(isPreferred) : senses;
}

function isCapitalized({ term }: LemmaSense): boolean {
  return /^\p{Lu}/u.test(term);
}
