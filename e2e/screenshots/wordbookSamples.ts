import { randomUUID } from 'node:crypto';

import { formatLocalDate, type SeededWord } from '../wordbookSteps';

const HALF_KNOWN = { status: 'halfKnown', ease: 2.1, intervalDays: 1 };
const KNOWN = { status: 'known', ease: 2.3, intervalDays: 4, nextReview: formatLocalDate(4) };

export const SAMPLE_WORDS: SeededWord[] = [
  {
    term: 'trade-off',
    definition: 'A balance between two things that you cannot both have.',
    sourceType: 'speaking',
    schedule: { ...HALF_KNOWN, nextReview: formatLocalDate(1) },
  },
  {
    term: 'corroborate',
    definition: 'Support with evidence.',
    example: 'The data corroborated their forecasts.',
    sourceType: 'reading',
    schedule: KNOWN,
  },
  { term: 'get back to you', definition: 'Reply later.', sourceType: 'writing', schedule: KNOWN },
  {
    term: 'push back',
    definition: 'To object politely to a plan or request.',
    example: 'I’d like to push back on the timeline.',
    sourceType: 'speaking',
    sourceId: randomUUID(),
    sourceTitle: 'Meeting with Daniel',
    schedule: { ...HALF_KNOWN, nextReview: formatLocalDate(0) },
  },
  {
    term: 'rein in',
    definition: 'Bring under control.',
    example: 'We need to rein in our travel spending.',
    sourceType: 'reading',
  },
];

export const LONG_WORD: SeededWord = {
  term: 'cross that uncharacteristically narrow bridge when you come to it',
  definition: 'To deal with a problem only when it happens, and not worry about it now. '.repeat(4),
  example: 'They may ask for a discount, but we can decide about that when the time comes.',
  sourceType: 'reading',
  sourceId: randomUUID(),
  sourceTitle: 'Why central banks move so slowly, and what that means for everyone who borrows',
};
