import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { LibraryArticleInput } from '../src/features/articles/library-writer';
import { IMPORT_LIMITS, type ImportLimits } from '../src/importer/limits';
import { type ImportResult, runImport } from '../src/importer/run-import';
import type { ImportInput } from '../src/importer/types';
import { SAMPLE_PARAGRAPHS } from './sample-articles';

export const SAMPLE_HTML = SAMPLE_PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join('\n');

export interface ImportReport {
  articles: LibraryArticleInput[];
  results: ImportResult[];
}

/** Writes a file that is removed when the calling test ends, and returns its path. */
export function writeTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'offcuff-import-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'input');
  writeFileSync(filePath, content);
  return filePath;
}

/** Runs the importer, and collects the articles instead of storing them. */
export async function collectImport(
  inputs: ImportInput[],
  limits: ImportLimits = IMPORT_LIMITS,
): Promise<ImportReport> {
  const report: ImportReport = { articles: [], results: [] };
  const saveArticle = async (article: LibraryArticleInput): Promise<'imported'> => {
    report.articles.push(article);
    return 'imported';
  };
  for await (const { result } of runImport(inputs, { fetchUrl: fetch, limits, saveArticle })) {
    report.results.push(result);
  }
  return report;
}

/** Imports `content` as a file, with a publisher and a license unless `defaults` unsets them. */
export function importContent(
  content: string | Buffer,
  defaults: Partial<ImportInput> = {},
): Promise<ImportReport> {
  const location = writeTemporaryFile(content);
  return collectImport([{ location, publisher: 'Town Post', license: 'CC0-1.0', ...defaults }]);
}
