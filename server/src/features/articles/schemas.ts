import { ARTICLE_SOURCES, LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { localDateSchema } from '../../http/schemas';

/** The library's categories, and `pasted` for a learner's private text. */
export const TEXT_SOURCES = [...ARTICLE_SOURCES, 'pasted'] as const;
export type TextSource = (typeof TEXT_SOURCES)[number];

const spanSchema = z.object({ start: z.int(), end: z.int() });

const paragraphSchema = z
  .object({ isHeading: z.boolean(), sentences: z.array(spanSchema) })
  .meta({ id: 'ArticleParagraph' });
export type Paragraph = z.infer<typeof paragraphSchema>;

const glossaryEntrySchema = z
  .object({
    key: z.string().describe('The term key of a word as written, or of a phrase’s `term`'),
    term: z.string(),
    pronunciation: z.string().nullable(),
    partOfSpeech: z.string(),
    definition: z.string(),
    example: z.string(),
  })
  .meta({ id: 'GlossaryEntry' });

const annotationsSchema = z.object({
  phrases: z.array(z.object({ term: z.string(), spans: z.array(spanSchema) })),
  glossary: z.array(glossaryEntrySchema),
  inflections: z.array(z.object({ key: z.string(), baseForm: z.string() })),
});
export type Annotations = z.infer<typeof annotationsSchema>;

export const articleSummarySchema = z
  .object({
    id: z.uuid(),
    source: z.enum(TEXT_SOURCES),
    title: z.string(),
    cefr: z.enum(LEVELS),
    minutes: z.int(),
    publishedAt: localDateSchema,
    publisher: z.string().nullable(),
    isExplainer: z.boolean().describe('Written for Offcuff, not reporting'),
  })
  .meta({ id: 'ArticleSummary' });
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = z
  .object({
    ...articleSummarySchema.shape,
    author: z.string().nullable(),
    url: z.string().nullable(),
    license: z.string().nullable(),
    body: z.string(),
    paragraphs: z.array(paragraphSchema),
    ...annotationsSchema.shape,
  })
  .meta({ id: 'Article', description: 'Spans are UTF-16 offsets into `body`, end-exclusive' });
export type Article = z.infer<typeof articleSchema>;
