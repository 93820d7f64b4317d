import { countWords } from '@offcuff/domain';

import { type Sentence, splitSentences } from '../text/split-sentences';

/** With the instructions and the reply, a part fits a context of 4,000 tokens. */
const MAX_PART_WORD_COUNT = 350;

/** Groups the sentences of `body` into parts. A sentence is never divided. */
export function splitParts(body: string): Sentence[][] {
  const parts: Sentence[][] = [];
  let partWordCount = Infinity;
  for (const sentence of splitSentences(body)) {
    const wordCount = countWords(sentence.text);
    if (partWordCount + wordCount > MAX_PART_WORD_COUNT) {
      parts.push([]);
      partWordCount = 0;
    }
    parts.at(-1)?.push(sentence);
    partWordCount += wordCount;
  }
  return parts;
}
