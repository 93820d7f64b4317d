import { z } from 'zod';

import { readContent } from '../src/content';
import { createLanguageTools } from '../src/features/coach/language-tools';
import { updateEvents } from '../src/language/coach/events/update-events';
import { detectIntents } from '../src/language/coach/intents/detect-intents';
import { answerMessage } from '../src/language/coach/replies/answer-message';
import type { Chat } from '../src/language/coach/replies/reply';
import { createWorkers } from '../src/workers/create-workers';
import { createSummary } from '../test/learner-summaries';
import { readJsonLines } from './json-lines';

// Usage: eval:coach MESSAGES_JSONL [--replies], with one `{previousMessage?, message, requests}`
// record a line. Each request lists its acceptable readings: intent ids, or areas of advice.

/** Their replies stay on the previous subject, and record that subject's intent. */
const FOLLOW_UP_IDS = ['why', 'example'];

const recordSchema = z.object({
  previousMessage: z.string().optional(),
  message: z.string(),
  requests: z.array(z.array(z.string())),
});

const records = readJsonLines(process.argv[2] ?? '', recordSchema);
const shouldPrintReplies = process.argv.includes('--replies');
const content = readContent();
const newChat: Chat = {
  summary: createSummary({ writingPrompts: content.writingPrompts }),
  previousReplies: [],
  content,
  tools: createLanguageTools(createWorkers(1)),
};

/** Returns how the Coach read `message`, and the chat with its reply in it. */
async function sendMessage(
  chat: Chat,
  message: string,
): Promise<{ readings: string[]; chat: Chat }> {
  const {
    previousReplies,
    summary: { today },
  } = chat;
  const intents = detectIntents(content.coachIntents, message, { today, previousReplies });
  const { summary, changes } = updateEvents(chat.summary, intents);
  const reply = await answerMessage({ ...chat, summary }, intents, changes);
  const readings = intents.map(({ id, repeatCount, advice }, index) => {
    const answeredId = FOLLOW_UP_IDS.includes(id) ? id : (reply.answeredIds[index] ?? id);
    return repeatCount > 0 ? 'another' : (advice?.area ?? answeredId);
  });
  return { readings, chat: { ...chat, summary, previousReplies: [reply] } };
}

const counts = { understood: 0, declined: 0, misread: 0 };
for (const { previousMessage, message, requests } of records) {
  const earlierChat = previousMessage
    ? (await sendMessage(newChat, previousMessage)).chat
    : newChat;
  const { readings, chat } = await sendMessage(earlierChat, message);
  const isUnderstood = requests.every((request) => request.some((id) => readings.includes(id)));
  const failure = readings.includes('unknown') ? 'declined' : 'misread';
  const result = isUnderstood ? 'understood' : failure;
  counts[result] += 1;
  if (!isUnderstood || shouldPrintReplies) {
    const reply = chat.previousReplies[0]?.text.replace(/\n+/g, ' ');
    console.log(`${result} as ${readings.join(' and ')}: ${message} → ${reply}`);
  }
}
console.table([{ messageCount: records.length, ...counts }]);
