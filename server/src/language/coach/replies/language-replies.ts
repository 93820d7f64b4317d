import { formatStress } from '../../../speech/syllables';
import type { CheckerItem } from '../../checker/checker-item';
import { applyItems } from '../../checker/corrected-text';
import type { TermDefinition } from '../../dictionary/term-definition';
import { capitalizeText } from '../../text/letter-case';
import { suggestGame } from '../activities';
import { findWordContrast, type WordContrast } from '../word-contrasts';
import { joinSentences } from '../wording';
import { type Reply, UNKNOWN_REPLY } from './reply';

const MAX_EXPLANATION_COUNT = 3;
const MAX_COMPARED_COUNT = 2;
/** People type a chat message without them, so they are corrected but not remarked on. */
const UNREMARKED_PATTERN_IDS = ['capitalLetter', 'spacing', 'questionMark'];

/** The analysis that needs a worker thread. */
export interface LanguageTools {
  defineTerm(term: string): Promise<TermDefinition>;
  checkText(text: string): Promise<CheckerItem[]>;
}

export async function answerDefinition(
  tools: LanguageTools,
  term: string | undefined,
): Promise<Reply> {
  if (term === undefined) {
    return { text: 'Send me the word or phrase, and I’ll explain it.', suggestion: null };
  }
  return { text: describeTerm(await tools.defineTerm(term)), suggestion: null };
}

/** For a message that is a question about a term only if the dictionary has that term. */
export async function answerPossibleTerm(tools: LanguageTools, term = ''): Promise<Reply> {
  const definition = await tools.defineTerm(term);
  return definition.senses.length > 0
    ? { text: describeTerm(definition), suggestion: null }
    : UNKNOWN_REPLY;
}

export async function answerPronunciation(tools: LanguageTools, askedTerm = ''): Promise<Reply> {
  const { term, pronunciation } = await tools.defineTerm(askedTerm);
  if (pronunciation === null) {
    return {
      text: `I couldn’t find how “${term}” is pronounced. Check the spelling.`,
      suggestion: null,
    };
  }
  const stress = formatStress(term.toLowerCase());
  const text = joinSentences(
    `In American English, “${term}” is /${pronunciation}/.`,
    stress && `The stress is ${stress}.`,
    'Add it to your wordbook to hear it.',
  );
  return { text, suggestion: null };
}

export async function answerComparison(
  tools: LanguageTools,
  contrasts: WordContrast[],
  terms: string[],
): Promise<Reply> {
  const contrast = findWordContrast(contrasts, terms);
  if (contrast) {
    return { text: contrast.explanation, suggestion: null };
  }
  const definitions = await Promise.all(
    terms.slice(0, MAX_COMPARED_COUNT).map((term) => tools.defineTerm(term)),
  );
  const descriptions = definitions.map((definition) =>
    describeTerm({ ...definition, senses: definition.senses.slice(0, 1) }),
  );
  return { text: descriptions.join('\n\n'), suggestion: null };
}

export async function answerSentenceCheck(
  tools: LanguageTools,
  sentence: string | undefined,
): Promise<Reply> {
  if (sentence === undefined) {
    return { text: 'Send me the sentence, and I’ll take a look.', suggestion: null };
  }
  const allItems = await tools.checkText(sentence);
  const items = allItems.filter(isRemarkable);
  const [firstItem] = items;
  if (!firstItem) {
    return {
      text: 'That looks fine to me. I check grammar and word choice, and I can miss things. To check the tone too, try it in an email.',
      suggestion: null,
    };
  }
  const hasRewrite = items.some(({ suggestion }) => suggestion !== null);
  const verdict = hasRewrite
    ? `Not quite. I’d say: “${capitalizeText(applyItems(sentence, allItems))}”`
    : 'Not quite.';
  const explanations = [...new Set(items.map(({ message }) => message))].slice(
    0,
    MAX_EXPLANATION_COUNT,
  );
  return {
    text: `${verdict}\n\n${explanations.join(' ')}`,
    suggestion: suggestGame('fixSentence', firstItem.patternId),
  };
}

/** Chooses between wordings only when the checker faults all but one of them. */
export async function answerSentenceChoice(
  tools: LanguageTools,
  sentences: string[],
): Promise<Reply> {
  const checks = await Promise.all(
    sentences.slice(0, MAX_COMPARED_COUNT).map(async (sentence) => ({
      sentence,
      fault: (await tools.checkText(sentence)).find(isRemarkable),
    })),
  );
  const fault = checks.find((check) => check.fault)?.fault;
  const choice = checks.find((check) => !check.fault)?.sentence;
  if (!fault) {
    return {
      text: 'I can’t find a mistake in either, so I can’t choose for you. Try each one in a full sentence.',
      suggestion: null,
    };
  }
  const verdict = choice ? `I’d go with “${choice}”` : 'Neither is quite right.';
  return {
    text: `${verdict}\n\n${fault.message}`,
    suggestion: suggestGame('fixSentence', fault.patternId),
  };
}

function isRemarkable({ patternId }: CheckerItem): boolean {
  return !UNREMARKED_PATTERN_IDS.includes(patternId);
}

function describeTerm({ term, senses: [sense, otherSense] }: TermDefinition): string {
  if (!sense) {
    return `I couldn’t find “${term}” in my dictionary, and I’d rather not guess. Check the spelling, or try the phrase on its own.`;
  }
  const lines = [
    `“${capitalizeText(term)}” means: ${formatDefinition(sense.definition)}`,
    sense.example && `For example: “${sense.example}”`,
    otherSense && `It can also mean: ${formatDefinition(otherSense.definition)}`,
  ];
  return lines.filter(Boolean).join('\n');
}

function formatDefinition(definition: string): string {
  return `${definition.charAt(0).toLowerCase()}${definition.slice(1).replace(/\.$/, '')}.`;
}
