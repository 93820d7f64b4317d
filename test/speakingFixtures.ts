import { randomUUID } from 'node:crypto';

import type { ConversationSummary, ConversationTurn, TurnTips } from '@/api/conversations';
import type { Persona } from '@/api/personas';

export const TWO_CORRECTIONS: Partial<TurnTips> = {
  naturalWording: {
    original: 'depends of',
    suggestion: 'depends on',
    sentence: 'It depends on the date.',
    message: '',
    phrase: null,
  },
  otherWordings: [
    {
      original: 'am agree',
      suggestion: 'agree',
      sentence: 'I agree with you.',
      message: '',
      phrase: null,
    },
  ],
};

export function createPersona(overrides: Partial<Persona> = {}): Persona {
  return {
    id: 'daniel',
    name: 'Daniel Whitlock',
    shortName: 'Daniel',
    style: 'Blunt manager',
    description: 'Wants numbers.',
    scenarios: ['interview', 'meeting'],
    coinCost: 0,
    isUnlocked: true,
    portraitSvg: '<svg viewBox="0 0 1 1"></svg>',
    tint: 'blue',
    voice: 'onyx',
    deviceVoice: { language: 'en-GB', pitch: 0.9, rate: 1 },
    memoryPreview: null,
    ...overrides,
  };
}

export function createTurn(overrides: Partial<ConversationTurn> = {}): ConversationTurn {
  return {
    id: randomUUID(),
    speaker: 'persona',
    text: 'Tell me more.',
    isSample: false,
    audioUrl: null,
    hint: { example: 'In my last role, I…', phrase: null },
    tips: null,
    ...overrides,
  };
}

export function createTips(overrides: Partial<TurnTips> = {}): TurnTips {
  return {
    turnId: randomUUID(),
    wpm: 138,
    fillerCount: 1,
    pronNotes: [],
    stress: null,
    naturalWording: null,
    usedGoalTerms: [],
    isSample: false,
    ...overrides,
  };
}

export function createSummary(overrides: Partial<ConversationSummary> = {}): ConversationSummary {
  return {
    conversationId: randomUUID(),
    personaId: 'daniel',
    scenario: 'interview',
    userTurnCount: 6,
    averageWpm: 138,
    fillerCount: 4,
    topIssues: [
      { kind: 'fillers', title: '“Um” opens your answers', detail: 'Try a pause', phrase: null },
    ],
    suggestedPhrases: [
      {
        term: 'scale back',
        definition: 'make smaller',
        example: 'We had to scale back the launch.',
      },
    ],
    usedGoalTerms: [],
    coinsEarned: 15,
    newMemoryNotes: ['You lead the payments migration.'],
    farewell: 'Good. We’re done.',
    isSample: false,
    ...overrides,
  };
}
