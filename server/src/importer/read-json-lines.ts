import { ARTICLE_SOURCES } from '@offcuff/domain';
import { z } from 'zod';

import { convertToLine, convertToParagraphs } from './html-text';
import { describeError, ImportError } from './import-error';
import type { ArticleCandidate, ImportInput, ImportItem } from './types';
import { resolveWebUrl } from './web-url';

const recordSchema = z.object({
  title: z.string('expected text'),
  body: z.string('expected text'),
  source: z.string().trim().toLowerCase().pipe(z.enum(ARTICLE_SOURCES)).nullish(),
  author: z.string().nullish(),
  publisher: z.string().nullish(),
  url: z.string().nullish(),
  license: z.string().nullish(),
  publishedAt: z.string().nullish(),
});

/** Returns one item per line of `text` that is not blank. */
export function readJsonLines(text: string, input: ImportInput): ImportItem[] {
  return text.split(/\r\n?|\n/).flatMap((line, index) => {
    if (line.trim() === '') {
      return [];
    }
    return { label: `line ${index + 1}`, loadCandidate: async () => readRecord(line, input) };
  });
}

function readRecord(line: string, input: ImportInput): ArticleCandidate {
  const result = recordSchema.safeParse(parseJson(line));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
    throw new ImportError('malformed', problems.join('; '));
  }
  const record = result.data;
  return {
    title: convertToLine(record.title),
    paragraphs: convertToParagraphs(record.body),
    source: record.source ?? input.source,
    author: convertToLine(record.author),
    publisher: convertToLine(record.publisher) ?? input.publisher,
    url: resolveWebUrl(record.url ?? undefined),
    license: convertToLine(record.license) ?? input.license,
    publishedAt: record.publishedAt ?? undefined,
  };
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new ImportError('malformed', describeError(error));
  }
}
