import type { TextSpan } from '@offcuff/domain';

/** Returns the span of the sentences that `span` touches. `sentences` are in text order. */
export function findSentenceSpan(sentences: TextSpan[], span: TextSpan): TextSpan {
  return {
    start: sentences.findLast(({ start }) => start <= span.start)?.start ?? span.start,
    end: sentences.find(({ end }) => end >= span.end)?.end ?? span.end,
  };
}
