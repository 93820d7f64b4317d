import { suggestArticle, suggestConversation, suggestGame, suggestPrompt } from '../activities';
import type { Intent } from '../detect-intent';
import type { LearnerSummary } from '../learner-summary';
import { rankSuggestions, suggestNextGame } from '../planner';
import type { Suggestion } from '../suggestion';
import type { WordContrast } from '../word-contrasts';
import { joinSentences } from '../wording';
import { describeStreak } from './describe-progress';
import {
  answerComparison,
  answerDefinition,
  answerPossibleTerm,
  answerPronunciation,
  answerSentenceCheck,
  answerSentenceChoice,
  type LanguageTools,
} from './language-replies';
import {
  answerAlternative,
  answerDraft,
  answerExam,
  answerRehearsal,
  presentSuggestion,
} from './practice-replies';
import {
  answerCoins,
  answerDiscouragement,
  answerMistakes,
  answerPace,
  answerProgress,
  answerStreak,
  answerTopic,
  answerWords,
  answerWritingProgress,
} from './progress-replies';
import { ABILITIES, type Reply, UNKNOWN_REPLY } from './reply';

interface Question {
  intent: Intent;
  summary: LearnerSummary;
  /** The cards of the latest messages. */
  offeredSuggestions: Suggestion[];
  wordContrasts: WordContrast[];
  tools: LanguageTools;
}

const ANSWERERS: Record<Intent['id'], (question: Question) => Reply | Promise<Reply>> = {
  next: ({ summary }) => presentSuggestion(rankSuggestions(summary)[0]),
  alternative: ({ summary, offeredSuggestions }) => answerAlternative(summary, offeredSuggestions),
  speaking: ({ summary }) => presentSuggestion(suggestConversation(summary)),
  writing: ({ summary }) => presentSuggestion(suggestPrompt(summary)),
  reading: ({ summary }) => presentSuggestion(suggestArticle(summary)),
  game: ({ summary }) => presentSuggestion(suggestNextGame(summary)),

  progress: ({ summary }) => answerProgress(summary),
  writingProgress: ({ summary }) => answerWritingProgress(summary),
  mistakes: ({ summary }) => answerMistakes(summary),
  topic: ({ summary, intent }) =>
    intent.topic ? answerTopic(summary, intent.topic) : UNKNOWN_REPLY,
  pace: ({ summary }) => answerPace(summary),
  words: ({ summary }) => answerWords(summary),
  streak: ({ summary }) => answerStreak(summary),
  coins: ({ summary }) => answerCoins(summary),
  discouraged: ({ summary }) => answerDiscouragement(summary),

  interview: ({ summary }) => answerRehearsal(summary, 'interview'),
  meeting: ({ summary }) => answerRehearsal(summary, 'meeting'),
  smallTalk: ({ summary }) => answerRehearsal(summary, 'smallTalk'),
  presentation: ({ summary }) => answerRehearsal(summary, 'custom'),
  email: ({ summary }) => answerDraft(summary, 'email'),
  essay: ({ summary }) => answerDraft(summary, 'essay'),
  exam: ({ summary }) => answerExam(summary),

  defineTerm: ({ tools, intent }) => answerDefinition(tools, intent.subjects[0]),
  possibleTerm: ({ tools, intent }) => answerPossibleTerm(tools, intent.subjects[0]),
  pronounceTerm: ({ tools, intent }) => answerPronunciation(tools, intent.subjects[0]),
  compareTerms: ({ tools, wordContrasts, intent }) =>
    answerComparison(tools, wordContrasts, intent.subjects),
  compareSentences: ({ tools, intent }) => answerSentenceChoice(tools, intent.subjects),
  checkSentence: ({ tools, intent }) => answerSentenceCheck(tools, intent.subjects[0]),

  greeting: ({ summary }) => ({
    text: joinSentences(
      'Hello!',
      describeStreak(summary),
      'Ask me about your English, or start with this.',
    ),
    suggestion: rankSuggestions(summary)[0],
  }),
  pastEvent: ({ summary }) => ({
    text: 'Well done for getting through it. While it’s fresh, describe the hardest moment and try it again.',
    suggestion: suggestConversation(summary, 'custom'),
  }),
  pronunciation: ({ summary }) => ({
    text: 'I can’t hear you in this chat. Answer aloud in a conversation, and its tips will show words whose stress is worth checking.',
    suggestion: suggestConversation(summary),
  }),
  fillers: ({ summary }) => ({
    text: 'When you feel an “um” coming, close your mouth and pause. A short silence sounds confident. The tips in a conversation count your fillers, turn by turn.',
    suggestion: suggestConversation(summary),
  }),
  tone: () => ({
    text: 'Tone is mostly in how you ask. “Could you send it today?” lands better than “Send it today”, and “I’m afraid I can’t this week” better than “No”. This game practises exactly that.',
    suggestion: suggestGame('toneShift'),
  }),
  settings: () => ({
    text: 'I can’t change that from here. Open Profile and tap the gear for your level, goals, microphone and account.',
    suggestion: null,
  }),
  translate: () => ({
    text: 'I can’t translate or write it for you. Have a go in English and ask me “Is this natural?”, and I’ll check it.',
    suggestion: null,
  }),
  thanks: () => ({ text: 'Any time. A few minutes a day adds up.', suggestion: null }),
  help: () => ({
    text: `I’m your automatic coach, and I follow your practice in this app. ${ABILITIES}`,
    suggestion: null,
  }),
  unknown: () => UNKNOWN_REPLY,
};

/** Answers from the learner's data and the built-in engines, with no language model. */
export async function answerIntent(question: Question): Promise<Reply> {
  return ANSWERERS[question.intent.id](question);
}
