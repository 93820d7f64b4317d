import { getTermKey } from '@offcuff/domain';

import { shuffleItems } from '../../../collections/shuffle-items';
import { formatStress } from '../../../speech/syllables';
import type { TermDefinition } from '../../dictionary/term-definition';
import type { Phrase } from '../../phrases/phrase-entries';
import { capitalizeText } from '../../text/letter-case';
import { findAlternatives, findWordContrast } from '../word-notes';
import { joinParagraphs, joinSentences } from '../wording';
import { type Question, type Reply, UNKNOWN_REPLY } from './reply';
import { answerPossibleSentence, answerSentenceChoice } from './sentence-replies';

const MAX_COMPARED_COUNT = 2;
const PHRASE_KIND_WORDS: [RegExp, Phrase['kind']][] = [
  [/idiom/i, 'idiom'],
  [/phrasal/i, 'phrasalVerb'],
  [/collocation/i, 'collocation'],
];
const TERM_REQUEST: Reply = {
  text: 'Send me the word or phrase, and I’ll take a look.',
  suggestion: null,
};

export async function answerDefinition({ tools, intent }: Question): Promise<Reply> {
  const [term] = intent.subjects;
  return term === undefined
    ? TERM_REQUEST
    : { text: describeTerm(await tools.defineTerm(term)), suggestion: null };
}

/** For a message that is a question about a term only if the dictionary has that term. */
export async function answerPossibleTerm(question: Question): Promise<Reply> {
  const definition = await question.tools.defineTerm(question.intent.subjects[0] ?? '');
  return definition.senses.length > 0
    ? { text: describeTerm(definition), suggestion: null, context: { id: 'defineTerm' } }
    : answerPossibleSentence(question);
}

/** Gives an example that the latest replies have not given. */
export async function answerExample({ tools, intent, previousReplies }: Question): Promise<Reply> {
  const [term] = intent.subjects;
  if (term === undefined) {
    return TERM_REQUEST;
  }
  const definition = await tools.defineTerm(term);
  const sense = definition.senses.find(
    ({ example }) => example && !previousReplies.some(({ text }) => text.includes(example)),
  );
  if (sense || definition.senses.length === 0) {
    return {
      text: describeTerm({ ...definition, senses: sense ? [sense] : [] }),
      suggestion: null,
    };
  }
  return {
    text: `I have no other example of “${definition.term}”, so it’s your turn. Write a sentence of your own with it, and I’ll check it.`,
    suggestion: null,
    context: { id: 'checkSentence', subjects: [] },
  };
}

export async function answerSynonyms({ tools, content, intent }: Question): Promise<Reply> {
  const [term] = intent.subjects;
  if (term === undefined) {
    return TERM_REQUEST;
  }
  const text =
    findAlternatives(content.wordNotes, term) ??
    joinParagraphs(
      `I have no list of alternatives for “${term}”, but its meaning may suggest one.`,
      describeTerm(await tools.defineTerm(term)),
    );
  return { text, suggestion: null };
}

export async function answerPronunciation({ tools, intent }: Question): Promise<Reply> {
  const [askedTerm] = intent.subjects;
  if (askedTerm === undefined) {
    return TERM_REQUEST;
  }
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

/** Compares by a written contrast, else by the dictionary, else by the checker. */
export async function answerComparison(question: Question): Promise<Reply> {
  const { tools, content, intent } = question;
  const contrast = findWordContrast(content.wordNotes, intent.subjects);
  if (contrast) {
    return { text: contrast, suggestion: null };
  }
  const definitions = await Promise.all(
    intent.subjects.slice(0, MAX_COMPARED_COUNT).map((term) => tools.defineTerm(term)),
  );
  if (definitions.every(({ senses }) => senses.length === 0)) {
    const reply = await answerSentenceChoice(question);
    return { ...reply, context: { ...reply.context, id: 'compareSentences' } };
  }
  const descriptions = definitions.map((definition) =>
    describeTerm({ ...definition, senses: definition.senses.slice(0, 1) }),
  );
  return { text: joinParagraphs(...descriptions), suggestion: null };
}

/** The subject of the question is the kind of phrase. `another one` keeps the last phrase's kind. */
export function answerNewPhrase({ summary, content, intent }: Question): Reply {
  const [subject = ''] = intent.subjects;
  const lastPhrase = content.phraseCatalog.find(
    ({ term }) => getTermKey(term) === getTermKey(subject),
  );
  const kind = lastPhrase?.kind ?? PHRASE_KIND_WORDS.find(([word]) => word.test(subject))?.[1];
  const candidates = shuffleItems(content.phraseCatalog).filter(
    (phrase) => phrase !== lastPhrase && (kind === undefined || phrase.kind === kind),
  );
  const phrase =
    candidates.find(
      ({ level, goals }) =>
        level === summary.level && goals.some((goal) => summary.goals.includes(goal)),
    ) ?? candidates[0];
  if (!phrase) {
    return UNKNOWN_REPLY;
  }
  const text = joinParagraphs(
    describeTerm({ term: phrase.term, pronunciation: null, senses: [phrase] }),
    intent.repeatCount === 0
      ? 'Ask for another one, or find more under Discover in your wordbook.'
      : null,
  );
  return { text, suggestion: null, context: { subjects: [phrase.term] } };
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
