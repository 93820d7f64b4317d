import {
  getTermKey,
  SYNC_LIMITS,
  trimTerm,
  WORD_LIMITS,
  type WordSourceType,
} from '@offcuff/domain';

import type { RecordData } from '@/sync/recordSchemas';

// The server would replace these, and then derive a different id from the term.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export interface WordContentInput {
  term: string;
  definition?: string;
  example?: string;
}

export interface WordSourceInput {
  sourceType: WordSourceType;
  sourceId?: string | null;
  sourceTitle?: string | null;
}

type WordContent = Pick<RecordData<'word'>, 'term' | 'definition' | 'example'>;
type WordSource = Pick<RecordData<'word'>, 'sourceType' | 'sourceId' | 'sourceTitle'>;

/** Returns null if the term is empty or too long. A long definition or example is shortened. */
export function parseWordContent({
  term,
  definition = '',
  example = '',
}: WordContentInput): WordContent | null {
  const trimmedTerm = trimTerm(term.replace(UNSTORABLE_CHARACTERS, ''));
  if (getTermKey(trimmedTerm) === '' || trimmedTerm.length > WORD_LIMITS.maxTermLength) {
    return null;
  }
  return {
    term: trimmedTerm,
    definition: truncateText(definition, WORD_LIMITS.maxDefinitionLength),
    example: truncateText(example, WORD_LIMITS.maxExampleLength),
  };
}

export function parseWordSource({
  sourceType,
  sourceId,
  sourceTitle,
}: WordSourceInput): WordSource {
  return {
    sourceType,
    sourceId: sourceId ?? null,
    sourceTitle: sourceTitle ? truncateText(sourceTitle, SYNC_LIMITS.maxSourceTitleLength) : null,
  };
}

function truncateText(text: string, maxLength: number): string {
  const trimmedText = text.trim();
  const fittingText =
    trimmedText.length > maxLength ? `${trimmedText.slice(0, maxLength - 1)}…` : trimmedText;
  return fittingText.replace(UNSTORABLE_CHARACTERS, '');
}
