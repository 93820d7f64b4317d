import { chooseIndefiniteArticle } from '../text/indefinite-article';
import { conjugateVerb } from '../text/inflection';
import { capitalizeText } from '../text/letter-case';
import type { Token } from '../text/tokenize';
import { isUsuallyCapitalized } from '../text/word-frequency';
import { findExactCues, getClauseBefore } from './cues';
import type { DialogueContent, FactRule, Vocabulary } from './dialogue-content';
import { formatForListener, isDeterminer, readName, readNounPhrase } from './noun-phrases';

const SKIPPED_ADVERBS = new Set([
  'really',
  'currently',
  'originally',
  'also',
  'actually',
  'mostly',
  'now',
  'still',
]);
/** In a clause with one of these words before the cue, the statement is not a fact. */
const NON_FACTUAL_WORDS = new Set([
  'if',
  'when',
  'wish',
  'imagine',
  'suppose',
  'pretend',
  'maybe',
  'not',
  'do',
  'should',
  'can',
]);

const PLACE_PREPOSITIONS = ['in', 'to', 'from'];
const TAGS_AFTER_PHRASE = ['PUNCT', 'CCONJ', 'SCONJ', 'ADP'];

type ObjectReader = (tokens: Token[], startIndex: number, vocabulary: Vocabulary) => string | null;

const OBJECT_READERS: Record<FactRule['object'], ObjectReader> = {
  name: (tokens, startIndex) => formatForListener(readName(tokens, startIndex)) || null,
  nounPhrase: readSpecificNounPhrase,
  occupation: readOccupation,
  activity: readActivity,
};

/** Returns what the learner said about themselves, as notes that address them as `you`. */
export function extractMemoryNotes(content: DialogueContent, answerTokens: Token[]): string[] {
  const tokens = capitalizePlaceNames(answerTokens).filter(
    ({ normal }) => !SKIPPED_ADVERBS.has(normal),
  );
  return content.factRules.flatMap((rule) =>
    findExactCues(tokens, rule.cues)
      .filter(({ startIndex }) => isStatedAsFact(tokens, startIndex))
      .map(({ endIndex }) => OBJECT_READERS[rule.object](tokens, endIndex, content.vocabulary))
      .filter((object) => object !== null)
      .filter((object) => rule.headNouns?.some((noun) => object.endsWith(` ${noun}`)) ?? true)
      .slice(0, 1)
      .map((object) => `${rule.notePrefix} ${object}.`),
  );
}

export function findFactRule(content: DialogueContent, note: string): FactRule | undefined {
  return content.factRules.find(({ notePrefix }) => note.startsWith(`${notePrefix} `));
}

/** Supplies the capital that quick typing leaves out of `from brazil`. */
function capitalizePlaceNames(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const followsPreposition = PLACE_PREPOSITIONS.includes(tokens[index - 1]?.normal ?? '');
    const isPlaceName =
      followsPreposition && token.partOfSpeech !== 'VERB' && isUsuallyCapitalized(token.text);
    return isPlaceName ? { ...token, text: capitalizeText(token.text) } : token;
  });
}

function isStatedAsFact(tokens: Token[], cueIndex: number): boolean {
  return !getClauseBefore(tokens, cueIndex).some(({ lemma }) => NON_FACTUAL_WORDS.has(lemma));
}

function readSpecificNounPhrase(
  tokens: Token[],
  startIndex: number,
  { vagueNouns }: Vocabulary,
): string | null {
  const phrase = readNounPhrase(tokens, startIndex);
  const head = phrase.at(-1);
  return head && !vagueNouns.includes(head.lemma) ? formatForListener(phrase) : null;
}

/** Supplies the article, which learners often leave out before an occupation. */
function readOccupation(
  tokens: Token[],
  startIndex: number,
  { occupations, evaluativeAdjectives }: Vocabulary,
): string | null {
  const words = readNounPhrase(tokens, startIndex).filter((token) => !isDeterminer(token));
  const isOccupation = occupations.includes(words.at(-1)?.normal ?? '');
  if (!isOccupation || evaluativeAdjectives.includes(words[0]?.normal ?? '')) {
    return null;
  }
  const occupation = formatForListener(words);
  return `${chooseIndefiniteArticle(occupation)} ${occupation}`;
}

/** Reads `tennis`, `hiking`, `playing tennis` or `to play tennis`; a verb becomes a gerund. */
function readActivity(tokens: Token[], startIndex: number, vocabulary: Vocabulary): string | null {
  const isInfinitive = tokens[startIndex]?.normal === 'to';
  const wordIndex = isInfinitive ? startIndex + 1 : startIndex;
  const word = tokens[wordIndex]?.text.toLowerCase() ?? '';
  const activity = isInfinitive ? conjugateVerb(word).gerund : word;
  const isGerund = activity.endsWith('ing') && !activity.endsWith('thing');
  if (!isGerund && !vocabulary.pastimes.includes(activity)) {
    return null;
  }
  if (vocabulary.incompleteActivities.includes(activity)) {
    return null;
  }

  const object = readSpecificNounPhrase(tokens, wordIndex + 1, vocabulary);
  if (object) {
    return `${activity} ${object}`;
  }
  const nextTag = tokens[wordIndex + 1]?.partOfSpeech ?? 'PUNCT';
  return TAGS_AFTER_PHRASE.includes(nextTag) ? activity : null;
}
