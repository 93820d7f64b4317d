import type { Database } from './db/database';
import { readWritingPrompts, type WritingPrompt } from './features/writing-prompts/service';

/** The files of `content/` that the server keeps in memory. */
export interface Content {
  writingPrompts: WritingPrompt[];
}

export function readContent(): Content {
  return {
    writingPrompts: readWritingPrompts(),
  };
}

const CONTENT_LOADERS: ((database: Database) => Promise<void>)[] = [];

/** Writes the files of `content/` that have a table into `database`. Safe to repeat. */
export async function loadContent(database: Database): Promise<void> {
  for (const loadTable of CONTENT_LOADERS) {
    await loadTable(database);
  }
}
