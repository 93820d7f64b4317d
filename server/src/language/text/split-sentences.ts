import type { TextSpan } from '@offcuff/domain';

export interface Sentence extends TextSpan {
  text: string;
}

const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

const NON_FINAL_ABBREVIATION =
  /(?:^|[\s(“"])(?:Mrs?|Ms|Dr|Prof|Sen|Rep|Gov|Gen|Lt|Col|Rev|St|Mt|Figs?|Eq|Vol|No|pp?|vs|cf|e\.g|i\.e|approx|[A-HJ-Z])\.$/;
const POSSIBLY_FINAL_ABBREVIATION =
  /(?:(?:[A-Za-z]\.){2,}|\b(?:Inc|Ltd|Corp|Co|Jr|Sr|etc|al|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\.)$/;
const SENTENCE_OPENER =
  /^[“"]?(?:The|A|An|This|That|These|Those|It|Its|I|We|You|He|She|They|There|His|Her|Our|My|Their|But|And|So|However|In|On|At|For|If|When|While|As|None|Some|Most|All|Please)\b/;

/** Returns the trimmed sentences of `text`. A line break always ends a sentence. */
export function splitSentences(text: string): Sentence[] {
  return [...text.matchAll(/\S[^\r\n]*/g)].flatMap((line) => splitLine(line[0], line.index));
}

function splitLine(line: string, lineOffset: number): Sentence[] {
  const sentences: Sentence[] = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const previous = sentences.at(-1);
    const end = lineOffset + index + segment.trimEnd().length;
    if (previous && continuesSentence(previous.text, segment)) {
      previous.end = end;
      previous.text = line.slice(previous.start - lineOffset, end - lineOffset);
    } else {
      sentences.push({ text: segment.trimEnd(), start: lineOffset + index, end });
    }
  }
  return sentences;
}

function continuesSentence(previousText: string, segment: string): boolean {
  return (
    NON_FINAL_ABBREVIATION.test(previousText) ||
    (POSSIBLY_FINAL_ABBREVIATION.test(previousText) && !SENTENCE_OPENER.test(segment)) ||
    /^\p{Ll}/u.test(segment)
  );
}
