import type { Suggestion } from '../suggestion';

export interface Reply {
  text: string;
  suggestion: Suggestion | null;
}

export const ABILITIES =
  'I can tell you what to practise next, how you’re doing and which mistakes you repeat. ' +
  'I can also explain a phrase, check a sentence, or help you prepare for an interview, exam or email.';

export const UNKNOWN_REPLY: Reply = {
  text: `Sorry, I can’t answer that one. ${ABILITIES}`,
  suggestion: null,
};
