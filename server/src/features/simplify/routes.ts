import { READING_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { defineText } from '../../http/schemas';
import { simplifySentence } from './service';

const simplificationSchema = z
  .object({
    simplifiedSentence: z
      .string()
      .describe('Equal to the request’s sentence if nothing could be made simpler'),
    changes: z
      .array(z.object({ start: z.int(), end: z.int() }))
      .describe('The new words, as UTF-16 spans of simplifiedSentence'),
    hardWords: z
      .array(z.object({ term: z.string(), definition: z.string() }))
      .describe('Empty unless nothing could be made simpler'),
  })
  .meta({ id: 'Simplification' });

const simplifySentenceRoute = defineRoute(
  {
    operationId: 'simplifySentence',
    summary: 'Rewrite one sentence in plainer English',
    method: 'post',
    path: '/ai/simplify',
    access: 'user',
    rateLimit: 'ai',
    body: z.object({
      sentence: defineText(READING_LIMITS.maxSentenceLength),
      articleId: z.uuid().nullish(),
    }),
    response: simplificationSchema,
  },
  ({ context, user, body }) => simplifySentence(context, user.id, body),
);

export const simplifyRoutes = [simplifySentenceRoute];
