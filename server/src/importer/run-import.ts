import type { LibraryArticleInput, SaveOutcome } from '../features/articles/library-writer';
import { ImportError, type SkipReason } from './import-error';
import { type InputReaderOptions, readInput } from './read-input';
import type { ImportInput, ImportItem } from './types';
import { validateCandidate } from './validate-candidate';

export type ImportResult = { label: string } & (
  { outcome: SaveOutcome } | { outcome: 'skipped' | 'failed'; reason: SkipReason; detail: string }
);

export interface ImportProgress {
  location: string;
  /** Position of the item in its input, from 1. Both counts are 0 if the input failed. */
  itemNumber: number;
  itemCount: number;
  result: ImportResult;
}

interface ImportOptions extends InputReaderOptions {
  saveArticle: (article: LibraryArticleInput) => Promise<SaveOutcome>;
}

/**
 * Imports `inputs` one item at a time, yielding after each. An item that is `skipped` and an input
 * that `failed` do not stop the rest; any other error, such as a database error, does.
 */
export async function* runImport(
  inputs: ImportInput[],
  options: ImportOptions,
): AsyncGenerator<ImportProgress> {
  for (const input of inputs) {
    const { location } = input;
    try {
      const items = await readInput(input, options);
      for (const [index, item] of items.entries()) {
        const result = await importItem(item, options);
        yield { location, itemNumber: index + 1, itemCount: items.length, result };
      }
    } catch (error) {
      const result = { label: location, outcome: 'failed', ...getFailure(error) } as const;
      yield { location, itemNumber: 0, itemCount: 0, result };
    }
  }
}

async function importItem(item: ImportItem, options: ImportOptions): Promise<ImportResult> {
  try {
    const article = validateCandidate(await item.loadCandidate());
    return { label: article.title, outcome: await options.saveArticle(article) };
  } catch (error) {
    return { label: item.label, outcome: 'skipped', ...getFailure(error) };
  }
}

/** Rethrows anything but an ImportError. */
function getFailure(error: unknown): { reason: SkipReason; detail: string } {
  if (!(error instanceof ImportError)) {
    throw error;
  }
  return { reason: error.reason, detail: error.message };
}
