import { countWords, GOALS, LEVELS, READING_LIMITS, WORD_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { defineText, numericCursorQuerySchema } from '../../http/schemas';
import { PARTS_OF_SPEECH } from '../../language/dictionary/sense';
import { PHRASE_KINDS, REGISTERS } from '../../language/phrases/phrase-entries';
import { findProfile } from '../profiles/service';
import { listPhrases } from './phrase-catalog';
import { defineTerm } from './service';

const senseSchema = z
  .object({
    definition: z.string(),
    example: z.string().describe('Empty if there is none'),
    partOfSpeech: z.enum(PARTS_OF_SPEECH),
  })
  .meta({ id: 'Sense' });

const phraseSchema = z
  .object({
    term: z.string(),
    kind: z.enum(PHRASE_KINDS),
    definition: z.string(),
    example: z.string(),
    register: z.enum(REGISTERS),
    level: z.enum(LEVELS),
  })
  .meta({ id: 'Phrase' });

const defineTermRoute = defineRoute(
  {
    operationId: 'defineTerm',
    summary: 'Define a word or phrase, with the sense that fits the sentence first',
    method: 'post',
    path: '/ai/define',
    access: 'user',
    rateLimit: 'ai',
    body: z.object({
      term: defineText(WORD_LIMITS.maxTermLength).refine(
        (term) => countWords(term) > 0,
        'Expected at least one word',
      ),
      sentence: defineText(READING_LIMITS.maxSentenceLength).nullish(),
    }),
    response: z
      .object({
        term: z.string().describe('The base form'),
        pronunciation: z.string().nullable().describe('American pronunciation in IPA'),
        senses: z.array(senseSchema).describe('Up to three; empty for an unknown term'),
      })
      .meta({ id: 'TermDefinition' }),
    errors: { 502: 'The language model failed' },
  },
  ({ context, body }) =>
    defineTerm(context, { term: body.term, sentence: body.sentence ?? undefined }),
);

const listPhrasesRoute = defineRoute(
  {
    operationId: 'listPhrases',
    summary: 'List phrases to learn, by default for the goals and level of the profile',
    method: 'get',
    path: '/phrases',
    access: 'user',
    query: numericCursorQuerySchema.extend({
      goal: z.enum(GOALS).optional(),
      level: z.enum(LEVELS).optional(),
    }),
    response: z
      .object({ phrases: z.array(phraseSchema), nextCursor: z.string().nullable() })
      .meta({ id: 'PhrasePage' }),
  },
  async ({ context, user, query }) => {
    const profile = await findProfile(context.database, user.id);
    const filter = {
      goals: query.goal ? [query.goal] : profile?.goals,
      level: query.level ?? profile?.level,
    };
    return listPhrases(context.content.phraseCatalog, filter, Number(query.cursor ?? 0));
  },
);

export const dictionaryRoutes = [defineTermRoute, listPhrasesRoute];
