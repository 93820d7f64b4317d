import type { Audience } from '@offcuff/domain';

import type { CheckerItem } from '../../checker/checker-item';
import type { TermDefinition } from '../../dictionary/term-definition';
import type { Phrase } from '../../phrases/phrase-entries';
import type { EventChange } from '../events/learner-event';
import type { Intent, ReplyContext } from '../intents/intent';
import type { IntentContent } from '../intents/intent-content';
import type { PreviousReply } from '../intents/match-intent';
import type { LearnerSummary } from '../learner-summary';
import type { Suggestion } from '../suggestion';
import type { WordNotes } from '../word-notes';

export interface Reply {
  text: string;
  suggestion: Suggestion | null;
  /** Overrides what the question says the reply is about. */
  context?: Partial<ReplyContext>;
}

/** The analysis that needs a worker thread. */
export interface LanguageTools {
  defineTerm(term: string): Promise<TermDefinition>;
  /** Checks grammar and word choice. */
  checkText(text: string): Promise<CheckerItem[]>;
  /** Checks tone too, as in one line of an email to `audience`. */
  checkEmail(text: string, audience: Audience): Promise<CheckerItem[]>;
}

/** Everything that a reply can draw on. */
export interface Chat {
  summary: LearnerSummary;
  /** Newest first. */
  previousReplies: PreviousReply[];
  content: { coachIntents: IntentContent; wordNotes: WordNotes; phraseCatalog: Phrase[] };
  tools: LanguageTools;
}

export interface Question extends Chat {
  intent: Intent;
  /** What `intent` changed. `summary` already shows it. */
  eventChange: EventChange;
}

export const UNKNOWN_REPLY: Reply = {
  text:
    'Sorry, I can’t answer that one. If it’s about your English, try asking in other words.\n\n' +
    'I can tell you what to practise next, how you’re doing and ' +
    'which mistakes you repeat. I can also explain a phrase, check a sentence, or help you ' +
    'prepare for an interview, exam or email.',
  suggestion: null,
  context: { id: 'unknown', subjects: [] },
};
