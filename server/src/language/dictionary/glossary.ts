import { findWords, getTermKey } from '@offcuff/domain';

import type { TermMatch } from '../phrases/phrase-lexicon';
import { splitSentences } from '../text/split-sentences';
import { tokenizeText } from '../text/tokenize';
import { isRareWord } from '../text/word-frequency';
import type { Dictionary } from './dictionary';
import { createWordContext, listKeywords, type TermContext } from './sentence-context';
import type { RankedSense } from './term-definition';

export interface GlossaryEntry extends RankedSense {
  /** The term key of a word as it is written, or of a phrase's base form. */
  key: string;
}

export interface TextAnnotations {
  phrases: TermMatch[];
  glossary: GlossaryEntry[];
}

interface Occurrence {
  key: string;
  context: TermContext;
}

/** Returns the phrases in `text`, and the best sense of each phrase and harder word at first use. */
export function createTextAnnotations(dictionary: Dictionary, text: string): TextAnnotations {
  const phrases = dictionary.lexicon.findPhrases(text);
  const contextsByKey = new Map<string, TermContext>();
  for (const sentence of splitSentences(text)) {
    const sentencePhrases = phrases.filter(({ spans }) =>
      spans.some(({ start }) => start >= sentence.start && start < sentence.end),
    );
    for (const { key, context } of listOccurrences(sentence.text, sentencePhrases)) {
      contextsByKey.set(key, contextsByKey.get(key) ?? context);
    }
  }

  const glossary = [...contextsByKey].flatMap(([key, context]) => {
    const [bestSense] = dictionary.listSenses(key, context);
    return bestSense ? { key, ...bestSense } : [];
  });
  return { phrases, glossary };
}

function listOccurrences(sentence: string, phrases: TermMatch[]): Occurrence[] {
  const tokens = tokenizeText(sentence);
  const phraseOccurrences = phrases.map(({ term, spans }) => ({
    key: getTermKey(term),
    context: { keywords: listKeywords(tokens, term), isSplit: spans.length > 1 },
  }));
  const wordOccurrences = findWords(sentence)
    .filter(({ text }) => /^[\p{L}-]+$/u.test(text) && isRareWord(text))
    .map((word) => ({ key: getTermKey(word.text), context: createWordContext(tokens, word) }))
    .filter(({ context }) => context.letterCase !== 'capitalized');
  return [...phraseOccurrences, ...wordOccurrences];
}
