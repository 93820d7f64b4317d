import { READING_LIMITS } from '@offcuff/domain';

const MEBIBYTE = 1024 * 1024;

export interface LoadLimits {
  maxBytes: number;
  /** Covers the whole request, the body included. */
  timeoutMilliseconds: number;
}

export interface ImportLimits {
  input: LoadLimits;
  linkedPage: LoadLimits;
}

export const IMPORT_LIMITS: ImportLimits = {
  input: { maxBytes: 64 * MEBIBYTE, timeoutMilliseconds: 30_000 },
  linkedPage: { maxBytes: 5 * MEBIBYTE, timeoutMilliseconds: 15_000 },
};

export const MAX_HTML_ELEMENT_COUNT = 50_000;
export const MIN_ARTICLE_WORD_COUNT = 100;
export const MAX_ARTICLE_WORD_COUNT = READING_LIMITS.maxPastedWordCount;
export const MAX_CREDIT_LENGTH = 200;
