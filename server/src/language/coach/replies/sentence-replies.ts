import type { CheckerItem } from '../../checker/checker-item';
import { applyItems } from '../../checker/corrected-text';
import { capitalizeText } from '../../text/letter-case';
import { suggestGame } from '../activities';
import { joinParagraphs, joinSentences } from '../wording';
import { type LanguageTools, type Question, type Reply, UNKNOWN_REPLY } from './reply';

const MAX_EXPLANATION_COUNT = 3;
const MAX_COMPARED_COUNT = 2;
/** People type a chat message without them, so they are corrected but not reported. */
const UNREPORTED_PATTERN_IDS = ['capitalLetter', 'spacing', 'questionMark'];
/** Faults of typing, which do not show that a message was sent to be checked. */
const TYPING_PATTERN_IDS = [
  'spelling',
  'soundAlikeWord',
  'apostrophe',
  'missingComma',
  'commaSplice',
];

export const SENTENCE_REQUEST: Reply = {
  text: 'Send me the sentence, and I’ll take a look.',
  suggestion: null,
};

export async function answerSentenceCheck({ tools, intent }: Question): Promise<Reply> {
  const [sentence] = intent.subjects;
  if (sentence === undefined) {
    return SENTENCE_REQUEST;
  }
  const items = await tools.checkText(sentence);
  const firstItem = items.find(isReportedItem);
  if (!firstItem) {
    return {
      text: 'That looks fine to me. I check grammar and word choice, and I can miss things. For the tone, ask me “And in an email?”',
      suggestion: null,
    };
  }
  return {
    text: `Not quite. ${await describeCorrections(tools, sentence, items)}`,
    suggestion: suggestGame('fixSentence', firstItem.patternId),
  };
}

/** For a statement that asks nothing. It is corrected only if the checker finds a fault in it. */
export async function answerPossibleSentence({ tools, intent }: Question): Promise<Reply> {
  const [sentence = ''] = intent.subjects;
  const items = await tools.checkText(sentence);
  const fault = items.find(
    (item) => isReportedItem(item) && !TYPING_PATTERN_IDS.includes(item.patternId),
  );
  if (!fault) {
    return UNKNOWN_REPLY;
  }
  return {
    text: `I’m not sure what you’re asking, but I can check the sentence. ${await describeCorrections(tools, sentence, items)}`,
    suggestion: suggestGame('fixSentence', fault.patternId),
    context: { id: 'checkSentence' },
  };
}

/** Chooses between wordings only when the checker faults all but one of them. */
export async function answerSentenceChoice({ tools, intent }: Question): Promise<Reply> {
  const checks = await Promise.all(
    intent.subjects.slice(0, MAX_COMPARED_COUNT).map(async (sentence) => ({
      sentence,
      fault: (await tools.checkText(sentence)).find(isReportedItem),
    })),
  );
  const { fault, sentence: faultySentence = '' } = checks.find((check) => check.fault) ?? {};
  const choice = checks.find((check) => !check.fault)?.sentence;
  if (!fault) {
    return {
      text: 'I can’t find a mistake in either, so I can’t choose for you. Try each one in a full sentence.',
      suggestion: null,
    };
  }
  return {
    text: joinParagraphs(
      choice ? `I’d go with “${choice}”` : 'Neither is quite right.',
      fault.message,
    ),
    suggestion: suggestGame('fixSentence', fault.patternId),
    context: { subjects: [faultySentence] },
  };
}

/** Gives each change on its own line, and the general rule behind the first. */
export async function explainCorrections({
  tools,
  intent,
  content,
  previousReplies,
}: Question): Promise<Reply> {
  const [sentence = ''] = intent.subjects;
  const isAboutTone = previousReplies[0]?.context?.id === 'formalWording';
  const allItems = await (isAboutTone
    ? tools.checkEmail(sentence, 'client')
    : tools.checkText(sentence));
  const items = allItems.filter(isReportedItem).slice(0, MAX_EXPLANATION_COUNT);
  const [firstItem] = items;
  if (!firstItem) {
    return { text: 'None of the rules that I know finds a fault in it.', suggestion: null };
  }
  const changes = items.map(
    (item) => `“${sentence.slice(item.start, item.end).trim()}”: ${item.message}`,
  );
  // A topic's rule is sure to apply only to its most general pattern.
  const topic = content.coachIntents.topics.find(
    ({ patternIds }) => patternIds[0] === firstItem.patternId,
  );
  return {
    text: joinParagraphs(
      changes.join('\n'),
      topic?.rule ??
        'That’s all the explanation I have. Seeing a few more cases usually makes it click.',
    ),
    suggestion: previousReplies[0]?.suggestion ?? null,
  };
}

/** Returns the corrected sentence, if `items` have a rewrite, and their explanations. */
export async function describeCorrections(
  tools: LanguageTools,
  sentence: string,
  items: CheckerItem[],
): Promise<string> {
  const reportedItems = items.filter(isReportedItem);
  const hasRewrite = reportedItems.some(({ suggestion }) => suggestion !== null);
  const messages = [...new Set(reportedItems.map(({ message }) => message))];
  // One correction can uncover another: `many informations`, then `many information`.
  const firstCorrection = applyItems(sentence, items);
  const correction = applyItems(firstCorrection, await tools.checkText(firstCorrection));
  return joinParagraphs(
    hasRewrite ? `I’d say: “${capitalizeText(correction)}”` : null,
    joinSentences(...messages.slice(0, MAX_EXPLANATION_COUNT)),
  );
}

export function isReportedItem({ patternId }: CheckerItem): boolean {
  return !UNREPORTED_PATTERN_IDS.includes(patternId);
}
