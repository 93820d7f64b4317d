import { READING_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { defineText } from '../../http/schemas';
import { cursorSchema } from './cursor';
import { getArticle } from './get-article';
import { listArticles } from './list-articles';
import { deletePastedText, savePastedText } from './pasted-texts';
import { articleSchema, articleSummarySchema, TEXT_SOURCES } from './schemas';

const MAX_PASTED_TEXT_BYTES = 1024 * 1024;

const articleParamsSchema = z.object({ id: z.uuid() });

const listArticlesRoute = defineRoute(
  {
    operationId: 'listArticles',
    summary: 'List the library, newest first and foundation first for B1, or the user’s own texts',
    method: 'get',
    path: '/articles',
    access: 'user',
    query: z.object({ source: z.enum(TEXT_SOURCES).optional(), cursor: cursorSchema.optional() }),
    response: z.object({
      articles: z.array(articleSummarySchema),
      nextCursor: z.string().nullable(),
    }),
  },
  ({ context, user, query }) => listArticles(context.database, user.id, query),
);

const getArticleRoute = defineRoute(
  {
    operationId: 'getArticle',
    summary: 'Get an article with everything that the Reader needs offline',
    method: 'get',
    path: '/articles/{id}',
    access: 'user',
    params: articleParamsSchema,
    response: articleSchema,
    errors: { 404: 'Neither a library article nor one of the user’s texts' },
  },
  ({ context, user, params }) => getArticle(context, user.id, params.id),
);

const savePastedTextRoute = defineRoute(
  {
    operationId: 'savePastedText',
    summary: 'Save a private text, with its hard line wraps repaired',
    method: 'post',
    path: '/pasted-texts',
    access: 'user',
    rateLimit: 'ai',
    maxBodyBytes: MAX_PASTED_TEXT_BYTES,
    body: z.object({
      title: defineText(READING_LIMITS.maxTitleLength).nullish(),
      body: defineText(READING_LIMITS.maxPastedTextLength),
    }),
    response: articleSummarySchema,
    errors: { 409: 'The user has too many texts', 422: 'The text is not English' },
  },
  ({ context, user, body }) => savePastedText(context, user.id, body),
);

const deletePastedTextRoute = defineRoute(
  {
    operationId: 'deletePastedText',
    summary: 'Delete one of the user’s texts',
    method: 'delete',
    path: '/pasted-texts/{id}',
    access: 'user',
    params: articleParamsSchema,
  },
  ({ context, user, params }) => deletePastedText(context, user.id, params.id),
);

export const articleRoutes = [
  listArticlesRoute,
  getArticleRoute,
  savePastedTextRoute,
  deletePastedTextRoute,
];
