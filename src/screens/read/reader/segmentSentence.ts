import { getTermKey, type TextSpan, type WordStatus } from '@offcuff/domain';

import {
  type ArticleIndex,
  containsSpan,
  getBaseForm,
  listTapTargets,
  type TapTarget,
} from './articleIndex';

type SavedWords = ReadonlyMap<string, { status: WordStatus }>;

export interface Segment extends TextSpan {
  /** Undefined for the spaces and punctuation between words. */
  target?: TapTarget;
  /** Set if the segment is a saved word, or part of a saved phrase. */
  status?: WordStatus;
}

/** Divides `sentence` into words and the gaps between them, which together cover all of it. */
export function segmentSentence(
  index: ArticleIndex,
  sentence: TextSpan,
  savedWords: SavedWords,
): Segment[] {
  const segments: Segment[] = [];
  let offset = sentence.start;
  for (const target of listTapTargets(index.article, sentence)) {
    const { word, phrase } = target;
    const gap = { start: offset, end: word.start };
    const phraseStatus = phrase && savedWords.get(getTermKey(phrase.term))?.status;
    const isGapInPhrase = phrase?.spans.some((span) => containsSpan(span, gap));
    const status = phraseStatus ?? findWordStatus(index, word.text, savedWords);

    segments.push({ ...gap, status: isGapInPhrase ? phraseStatus : undefined });
    segments.push({ start: word.start, end: word.end, target, status });
    offset = word.end;
  }
  segments.push({ start: offset, end: sentence.end });
  return segments.filter(({ start, end }) => start < end);
}

function findWordStatus(
  index: ArticleIndex,
  word: string,
  savedWords: SavedWords,
): WordStatus | undefined {
  const entry =
    savedWords.get(getTermKey(word)) ?? savedWords.get(getTermKey(getBaseForm(index, word)));
  return entry?.status;
}
