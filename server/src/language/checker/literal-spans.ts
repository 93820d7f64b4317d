import type { TextSpan } from '@offcuff/domain';

const LITERAL_PATTERNS = [
  /(?<!\p{L})`[^`]+`/u, // inline code
  /\b(?:https?:\/\/|www\.)\S*[^\s.,;:!?)”"]/u, // URL
  /(?<![\w.+-])[\w.+-]*@[\w-]+(?:\.[\w-]+)*/u, // email address or mention
  /(?<![\w./-])[\w./-]+\.(?:com|org|net|io|dev|gov|edu|uk|[jt]sx?|py|json|ya?ml|md|pdf|docx?|xlsx?|csv|txt|png)\b/u, // host or file
  /\b\w+_\w+\b|\b[a-z]+[A-Z]\w*|#\w+|(?<!\S)--?[a-z][\w-]*/u, // identifier, hashtag or flag
  /\b[A-Z]\w+(?:\.[A-Z]\w{4,})+/u, // qualified name; a short second part may open a sentence
  /(?<![\w.])[\w.]+\((?!e?s\))[^\s()]*\)/u, // function call
  /(?<!\S)(?:[~.]{0,2}\/\w|[A-Z]:\\|\w+=)\S*[^\s.,;:!?)”"]/u, // path or assignment
  /\S{40,}/u, // hash or key
];
const LITERAL = new RegExp(LITERAL_PATTERNS.map(({ source }) => source).join('|'), 'gu');

export interface MaskedText {
  /** The same length as the original, with a made-up name in place of each literal. */
  maskedText: string;
  literalSpans: TextSpan[];
}

/** Hides what is not prose, so that the sentence around it is still checked. */
export function maskLiterals(text: string): MaskedText {
  const literalSpans: TextSpan[] = [];
  const maskedText = text.replace(LITERAL, (literal, start: number) => {
    literalSpans.push({ start, end: start + literal.length });
    return 'X'.padEnd(literal.length, 'x');
  });
  return { maskedText, literalSpans };
}
