import { isCapitalized } from '../text/letter-case';
import type { Token } from '../text/tokenize';
import { isRareWord } from '../text/word-frequency';
import { findCues } from './cues';
import type { DialogueContent, Vocabulary } from './dialogue-content';
import { formatForListener, isDeterminer, isPossessive, readNounPhrase } from './noun-phrases';
import type { Situation } from './scenario-plans';
import { tokenizeWords } from './tokenize-words';

const TERM_SCORES = { followsCue: 3, compound: 2, name: 1, rareWord: 1 } as const;
/** A name after one of these words is a company, a place or a person rather than a subject. */
const LOCATION_WORDS = new Set(['at', 'in', 'join', 'near', 'from', 'with', 'to']);
const LIST_SEPARATORS = new Set([',', 'and', 'or']);

export interface ScenarioContext {
  /** The job title of an advert. */
  role: string | null;
  /** Noun phrases worth a question, most specific first. */
  terms: string[];
  situation: Situation | null;
}

interface Candidate {
  tokens: Token[];
  /** What introduces the phrase, or the list of phrases that it is in. */
  introducer: 'termCue' | 'locationWord' | null;
  startsSentence: boolean;
  isSubjectOfVerb: boolean;
}

export function analyzeScenarioContext(content: DialogueContent, text: string): ScenarioContext {
  const { vocabulary, situations } = content;
  const lines = text.split(/[\r\n]+/).map(tokenizeWords);
  const allTokens = lines.flat();
  const candidates = lines.flatMap((tokens) => listCandidates(tokens, vocabulary));
  const role = candidates.find((candidate) => hasHead(candidate, vocabulary.occupations));
  const terms = candidates
    .filter((candidate) => isTerm(candidate, vocabulary))
    .sort((first, second) => scoreTerm(second) - scoreTerm(first))
    .map((candidate) => formatTerm(candidate, role !== undefined));

  return {
    role: role ? formatForListener(role.tokens.filter((token) => !isDeterminer(token))) : null,
    terms: [...new Set(terms)],
    situation: situations.find(({ cues }) => findCues(allTokens, cues).length > 0) ?? null,
  };
}

function listCandidates(tokens: Token[], vocabulary: Vocabulary): Candidate[] {
  const cueEndIndexes = findCues(tokens, vocabulary.termCues).map(({ endIndex }) => endIndex);
  const candidates: Candidate[] = [];
  let introducer: Candidate['introducer'] = null;
  let index = 0;
  while (index < tokens.length) {
    if (cueEndIndexes.includes(index)) {
      introducer = 'termCue';
    }
    const phrase = readNounPhrase(tokens, index);
    const word = tokens[index]?.normal ?? '';
    if (phrase.length > 0) {
      candidates.push({
        tokens: phrase.filter(({ normal }) => !vocabulary.evaluativeAdjectives.includes(normal)),
        introducer,
        startsSentence: !/[\p{L},]/u.test(tokens[index - 1]?.text ?? ''),
        isSubjectOfVerb: ['AUX', 'VERB'].includes(
          tokens[index + phrase.length]?.partOfSpeech ?? '',
        ),
      });
    } else if (!LIST_SEPARATORS.has(word)) {
      introducer = LOCATION_WORDS.has(word) ? 'locationWord' : null;
    }
    index += Math.max(1, phrase.length);
  }
  return candidates;
}

function hasHead({ tokens }: Candidate, nouns: string[]): boolean {
  return tokens.slice(-1).some(({ lemma, normal }) =>
    // The tagger leaves a capitalized plural as its own lemma.
    [lemma, normal, normal.replace(/s$/, '')].some((form) => nouns.includes(form)),
  );
}

function isTerm(
  candidate: Candidate,
  { occupations, personNouns, vagueNouns }: Vocabulary,
): boolean {
  const { tokens, introducer, startsSentence, isSubjectOfVerb } = candidate;
  const isName = tokens.every(({ text }) => isCapitalized(text));
  const isPersonOrPlace = introducer === 'locationWord' || (startsSentence && isSubjectOfVerb);
  const isExcluded = hasHead(candidate, [...occupations, ...personNouns, ...vagueNouns]);
  return !isExcluded && !(isName && isPersonOrPlace);
}

function scoreTerm({ tokens, introducer }: Candidate): number {
  const words = tokens.filter((token) => !isDeterminer(token));
  return (
    (introducer === 'termCue' ? TERM_SCORES.followsCue : 0) +
    (words.length > 1 ? TERM_SCORES.compound : 0) +
    (words.some(({ partOfSpeech }) => partOfSpeech === 'PROPN') ? TERM_SCORES.name : 0) +
    (words.some(({ normal }) => isRareWord(normal)) ? TERM_SCORES.rareWord : 0)
  );
}

/** In an advert, `our` is the employer's; elsewhere it is the learner's. */
function formatTerm({ tokens, startsSentence }: Candidate, isAdvert: boolean): string {
  const words = tokens.map((token, index) => {
    if (isPossessive(token) && !(isAdvert && token.normal === 'our')) {
      return 'your';
    }
    if (isDeterminer(token)) {
      return 'the';
    }
    return index === 0 && startsSentence && isCommonWord(token)
      ? token.text.toLowerCase()
      : token.text;
  });
  return words.join(' ');
}

function isCommonWord({ text, partOfSpeech, normal }: Token): boolean {
  return /^\p{Lu}\p{Ll}+$/u.test(text) && (partOfSpeech === 'ADJ' || !isRareWord(normal));
}
