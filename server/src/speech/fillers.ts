import { findWords, type TextSpan } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../content-files';

export type FillerKind = 'um' | 'uh' | 'like' | 'you know';

export interface Filler extends TextSpan {
  kind: FillerKind;
}

interface Term extends TextSpan {
  /** Lowercase, with `you know` as one term and hesitations folded to `um` or `uh`. */
  text: string;
}

const fillerRuleSchema = z.strictObject({
  kind: z.enum(['like', 'you know']),
  isFiller: z.boolean(),
  before: z.array(z.string()).optional(),
  after: z.array(z.string()).optional(),
  example: z.string(),
  counterExample: z.string(),
});

export const FILLER_RULES = readContentFile('speech/fillers.yaml', z.array(fillerRuleSchema));

const UM_PATTERN = /^(u+h?m+|e+rm+)$/;
const UH_PATTERN = /^(u+h+|er)$/;
const ACRONYM_PATTERN = /^(UM|UH|ER|ERM)$/;
const SENTENCE_BREAK_PATTERN = /(?<!\.)\.(?!\.)|[!?]/;
const CLAUSE_BREAK_PATTERN = /[,;:—–…-]|\.\./;

/** Returns the hesitations and the discourse uses of `like` and `you know`, in order. */
export function findFillers(text: string): Filler[] {
  const terms = findTerms(text);
  return terms.flatMap(({ text: kind, start, end }, index): Filler[] => {
    if (kind === 'um' || kind === 'uh') {
      return [{ kind, start, end }];
    }

    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    const before = describeNeighbor(previousTerm, text.slice(previousTerm?.end, start));
    const after = describeNeighbor(nextTerm, text.slice(end, nextTerm?.start));
    const matchingRule = FILLER_RULES.find(
      (rule) =>
        rule.kind === kind &&
        (rule.before?.includes(before) ?? true) &&
        (rule.after?.includes(after) ?? true),
    );
    return matchingRule?.isFiller ? [{ kind: matchingRule.kind, start, end }] : [];
  });
}

/** Returns `text` without its fillers and the commas that set them off. */
export function removeFillers(text: string): string {
  return findFillers(text).reduceRight((remainingText, { start, end }) => {
    const head = remainingText.slice(0, start).replace(/[\s,—–]+$/, '');
    const tail = remainingText.slice(end).replace(/^(?:[\s,—–…]|\.{2,})+/, '');
    if (head === '' || /[.!?]$/.test(head)) {
      const sentence = tail.replace(/^[.!?\s]+/, '');
      return `${head} ${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}`.trim();
    }
    return /^[.!?]/.test(tail) ? head + tail : `${head} ${tail}`.trim();
  }, text);
}

function findTerms(text: string): Term[] {
  const terms: Term[] = [];
  for (const word of findWords(text)) {
    const term = { ...word, text: normalizeWord(word.text) };
    const previousTerm = terms.at(-1);
    const followsYou =
      previousTerm?.text === 'you' && text.slice(previousTerm.end, term.start).trim() === '';
    if (followsYou && term.text === 'know') {
      terms.splice(-1, 1, { text: 'you know', start: previousTerm.start, end: term.end });
    } else {
      terms.push(term);
    }
  }
  return terms;
}

function normalizeWord(word: string): string {
  if (ACRONYM_PATTERN.test(word)) {
    return word;
  }
  const lowercaseWord = word.toLowerCase().replaceAll('’', "'");
  if (UM_PATTERN.test(lowercaseWord)) {
    return 'um';
  }
  return UH_PATTERN.test(lowercaseWord) ? 'uh' : lowercaseWord;
}

/** Returns what a rule's `before` or `after` list is compared with. */
function describeNeighbor(neighbor: Term | undefined, separator: string): string {
  if (!neighbor || SENTENCE_BREAK_PATTERN.test(separator)) {
    return '.';
  }
  if (CLAUSE_BREAK_PATTERN.test(separator)) {
    return ',';
  }
  return neighbor.text === 'uh' ? 'um' : neighbor.text;
}
