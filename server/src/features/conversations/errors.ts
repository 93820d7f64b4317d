import { CONVERSATION_LIMITS } from '@offcuff/domain';

import { ApiError } from '../../http/api-error';

const REFUSALS = {
  scenarioUnsupported: [400, 'This person doesn’t practise that scenario. Choose another one.'],
  conversationNotFound: [404, 'We couldn’t find that conversation.'],
  conversationEnded: [409, 'This conversation has already ended.'],
  conversationMoved: [409, 'This conversation has continued somewhere else.'],
  noConversation: [409, 'Start or resume a conversation first.'],
  replyPending: [409, 'Your last turn has no reply yet. Tap Retry first.'],
  turnIdTaken: [409, 'That turn couldn’t be saved. Please say it again.'],
  chunkOutOfOrder: [409, 'Part of the recording didn’t arrive. Please say it again.'],
  sampleRateChanged: [400, 'The microphone changed while you were speaking. Please say it again.'],
  audioTooLong: [413, `A turn can last up to ${CONVERSATION_LIMITS.maxTurnSeconds} seconds.`],
  noSpeech: [422, 'We didn’t hear anything. Move closer to the microphone and try again.'],
  transcriberUnavailable: [409, 'Speech recognition isn’t set up on this server. Type instead.'],
  audioUrlInvalid: [403, 'This audio link has expired.'],
  tooManySockets: [429, 'You have too many conversations open. Close one and try again.'],
  rateLimited: [429, 'Too many requests. Try again in a minute.'],
} as const;

export function createRefusal(code: keyof typeof REFUSALS): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message);
}
