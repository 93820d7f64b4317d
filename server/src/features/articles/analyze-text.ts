import { countWords, type Level, READING_LIMITS, type TextSpan } from '@offcuff/domain';

import { estimateDifficulty } from '../../language/difficulty/estimate-difficulty';
import { estimateReadingMinutes } from '../../language/difficulty/estimate-reading-minutes';
import { hasFinalPunctuation, isSectionHeading } from '../../language/text/split-paragraphs';
import { splitSentences } from '../../language/text/split-sentences';
import type { Paragraph } from './schemas';

const PARAGRAPH_SEPARATOR = '\n\n';
const MAX_HEADING_WORD_COUNT = 12;
/** The Reader mounts whole paragraphs, so a longer one is stored as several. */
const MAX_PARAGRAPH_LENGTH = 1200;
/** Up to the limit, ending at a space if there is one. */
const SENTENCE_PART = new RegExp(
  `\\S.{0,${READING_LIMITS.maxSentenceLength - 1}}(?= |$)|\\S{1,${READING_LIMITS.maxSentenceLength}}`,
  'g',
);

interface AnalyzedText {
  body: string;
  paragraphs: Paragraph[];
  cefr: Level;
  minutes: number;
}

/** Builds an article's body, sentence spans, level and reading time from one-line paragraphs. */
export function analyzeText(paragraphTexts: string[]): AnalyzedText {
  const body = paragraphTexts.join(PARAGRAPH_SEPARATOR);
  let offset = 0;
  const paragraphs = paragraphTexts.flatMap((text, index) => {
    const sentences = findSentenceSpans(text, offset);
    offset += text.length + PARAGRAPH_SEPARATOR.length;
    const isHeading =
      isSectionHeading(text) ||
      (sentences.length === 1 && looksLikeHeading(text, paragraphTexts[index + 1]));
    return groupSentences(sentences).map((group) => ({ isHeading, sentences: group }));
  });
  return {
    body,
    paragraphs,
    cefr: estimateDifficulty(body),
    minutes: estimateReadingMinutes(body),
  };
}

/** A run of text without punctuation is cut into parts that fit the sentence limit. */
function findSentenceSpans(text: string, offset: number): TextSpan[] {
  return splitSentences(text).flatMap((sentence) =>
    Array.from(sentence.text.matchAll(SENTENCE_PART), (part) => {
      const start = offset + sentence.start + part.index;
      return { start, end: start + part[0].length };
    }),
  );
}

function groupSentences(sentences: TextSpan[]): TextSpan[][] {
  const groups: TextSpan[][] = [];
  for (const sentence of sentences) {
    const group = groups.at(-1);
    if (group?.[0] && sentence.end - group[0].start <= MAX_PARAGRAPH_LENGTH) {
      group.push(sentence);
    } else {
      groups.push([sentence]);
    }
  }
  return groups;
}

function looksLikeHeading(text: string, nextText = ''): boolean {
  return (
    /^\p{Lu}.*[^,;]$/u.test(text) &&
    !hasFinalPunctuation(text) &&
    countWords(text) <= MAX_HEADING_WORD_COUNT &&
    countWords(nextText) > MAX_HEADING_WORD_COUNT
  );
}
