import { suggestArticle, suggestNextConversation, suggestPrompt } from '../activities';
import type { IntentId } from '../intents/intent';
import { suggestActivity } from '../named-activities';
import { rankSuggestions, suggestNextGame } from '../planner';
import { joinParagraphs, joinSentences } from '../wording';
import { describeStreak } from './describe-progress';
import {
  answerCancellation,
  answerEventList,
  answerNewDate,
  answerOutcome,
  askForDate,
} from './event-replies';
import { answerAcceptance, answerWhy } from './follow-up-replies';
import { answerMistakes, answerTopic } from './mistake-replies';
import {
  answerAlternative,
  answerDraft,
  answerExam,
  answerRehearsal,
  answerShortTime,
  presentSuggestion,
} from './practice-replies';
import {
  answerCoins,
  answerDiscouragement,
  answerLevel,
  answerPace,
  answerProgress,
  answerStreak,
  answerWords,
  answerWritingProgress,
} from './progress-replies';
import { type Question, type Reply, UNKNOWN_REPLY } from './reply';
import {
  answerPossibleSentence,
  answerSentenceCheck,
  answerSentenceChoice,
} from './sentence-replies';
import {
  answerComparison,
  answerDefinition,
  answerExample,
  answerNewPhrase,
  answerPossibleTerm,
  answerPronunciation,
  answerSynonyms,
} from './term-replies';
import { answerTone } from './tone-replies';

const ANSWERERS: Record<IntentId, (question: Question) => Reply | Promise<Reply>> = {
  next: ({ summary }) => presentSuggestion(rankSuggestions(summary)[0]),
  shortTime: answerShortTime,
  speaking: ({ summary, intent }) =>
    presentSuggestion(suggestNextConversation(summary, intent.repeatCount)),
  writing: ({ summary, intent }) =>
    presentSuggestion(suggestPrompt(summary, { skipCount: intent.repeatCount })),
  reading: ({ summary, intent }) => presentSuggestion(suggestArticle(summary, intent.repeatCount)),
  game: ({ summary, intent }) => presentSuggestion(suggestNextGame(summary, intent.repeatCount)),

  alternative: answerAlternative,
  another: answerAlternative,
  accept: answerAcceptance,
  why: answerWhy,

  progress: ({ summary }) => answerProgress(summary),
  writingProgress: ({ summary }) => answerWritingProgress(summary),
  level: ({ summary }) => answerLevel(summary),
  mistakes: ({ summary, intent }) => answerMistakes(summary, intent.repeatCount),
  topic: ({ summary, intent }) =>
    intent.topic ? answerTopic(summary, intent.topic) : UNKNOWN_REPLY,
  pace: ({ summary }) => answerPace(summary),
  words: ({ summary }) => answerWords(summary),
  streak: ({ summary }) => answerStreak(summary),
  coins: ({ summary }) => answerCoins(summary),
  discouraged: ({ summary }) => answerDiscouragement(summary),

  addEvent: answerNewDate,
  moveEvent: answerNewDate,
  cancelEvent: answerCancellation,
  listEvents: answerEventList,
  eventWentWell: answerOutcome,
  eventWentBadly: answerOutcome,
  pastEvent: answerOutcome,

  interview: (question) => askForDate(question, answerRehearsal(question.summary, 'interview')),
  meeting: (question) => askForDate(question, answerRehearsal(question.summary, 'meeting')),
  presentation: (question) => askForDate(question, answerRehearsal(question.summary, 'custom')),
  essay: (question) => askForDate(question, answerDraft(question.summary, 'essay')),
  exam: (question) => askForDate(question, answerExam(question.summary)),
  smallTalk: ({ summary }) => answerRehearsal(summary, 'smallTalk'),
  email: ({ summary }) => answerDraft(summary, 'email'),

  defineTerm: answerDefinition,
  possibleTerm: answerPossibleTerm,
  example: answerExample,
  synonyms: answerSynonyms,
  pronounceTerm: answerPronunciation,
  compareTerms: answerComparison,
  newPhrase: answerNewPhrase,
  compareSentences: answerSentenceChoice,
  checkSentence: answerSentenceCheck,
  possibleSentence: answerPossibleSentence,
  formalWording: (question) => answerTone(question, 'formal'),
  casualWording: (question) => answerTone(question, 'casual'),

  greeting: ({ summary }) => {
    const [suggestion] = rankSuggestions(summary);
    const greeting = joinSentences('Hello!', describeStreak(summary), 'Here’s what I’d do next.');
    return { text: joinParagraphs(greeting, presentSuggestion(suggestion).text), suggestion };
  },
  advice: ({ summary, intent: { advice } }) =>
    advice ? { text: advice.text, suggestion: suggestActivity(summary, advice) } : UNKNOWN_REPLY,

  // The first is resolved to another intent, and the second is only ever the Coach's own message.
  sameQuestion: () => UNKNOWN_REPLY,
  outcomeQuestion: () => UNKNOWN_REPLY,
  unknown: () => UNKNOWN_REPLY,
};

export async function answerIntent(question: Question): Promise<Reply> {
  return ANSWERERS[question.intent.id](question);
}
