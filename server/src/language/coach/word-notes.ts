import { getTermKey } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordNoteSchema = z.strictObject({
  terms: z.array(z.string().lowercase()).min(1),
  explanation: z.string().min(1),
});

type WordNote = z.infer<typeof wordNoteSchema>;

/** What a coach knows about words beyond their definitions. */
export interface WordNotes {
  contrasts: WordNote[];
  alternatives: WordNote[];
}

export function loadWordNotes(): WordNotes {
  return {
    contrasts: readContentFile('coach/word-contrasts.yaml', z.array(wordNoteSchema)),
    alternatives: readContentFile('coach/word-alternatives.yaml', z.array(wordNoteSchema)),
  };
}

/** Returns the difference between `terms`, in either order. */
export function findWordContrast({ contrasts }: WordNotes, terms: string[]): string | undefined {
  const termKeys = terms.map(getTermKey);
  return contrasts.find((note) => note.terms.every((term) => termKeys.includes(term)))?.explanation;
}

export function findAlternatives({ alternatives }: WordNotes, term: string): string | undefined {
  return alternatives.find(({ terms }) => terms.includes(getTermKey(term)))?.explanation;
}
