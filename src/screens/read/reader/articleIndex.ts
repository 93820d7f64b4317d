import { findWords, getTermKey, type TextSpan, type WordSpan } from '@offcuff/domain';

import type { Article, ArticleParagraph } from '@/api/reading';

export type Phrase = Article['phrases'][number];
export type GlossaryEntry = Article['glossary'][number];

/** An article with the lookups that rendering and tapping need. */
export interface ArticleIndex {
  article: Article;
  glossaryByKey: ReadonlyMap<string, GlossaryEntry>;
  baseFormsByKey: ReadonlyMap<string, string>;
}

/** What a tap selects. Spans are offsets into the article's body. */
export interface TapTarget {
  sentence: TextSpan;
  word: WordSpan;
  /** The known phrase that `word` is part of. */
  phrase: Phrase | undefined;
}

export function createArticleIndex(article: Article): ArticleIndex {
  return {
    article,
    glossaryByKey: new Map(article.glossary.map((entry) => [entry.key, entry])),
    baseFormsByKey: new Map(article.inflections.map(({ key, baseForm }) => [key, baseForm])),
  };
}

export function getSpanText(article: Article, { start, end }: TextSpan): string {
  return article.body.slice(start, end);
}

export function getParagraphText(article: Article, { sentences }: ArticleParagraph): string {
  return sentences.map((span) => getSpanText(article, span)).join(' ');
}

export function containsSpan(outerSpan: TextSpan, innerSpan: TextSpan): boolean {
  return outerSpan.start <= innerSpan.start && innerSpan.end <= outerSpan.end;
}

/** Returns one target per word of `sentence`. */
export function listTapTargets(article: Article, sentence: TextSpan): TapTarget[] {
  const phrases = article.phrases.filter(({ spans }) =>
    spans.some((span) => containsSpan(sentence, span)),
  );
  return findWords(getSpanText(article, sentence)).map(({ text, start, end }) => {
    const word = { text, start: sentence.start + start, end: sentence.start + end };
    const phrase = phrases.find(({ spans }) => spans.some((span) => containsSpan(span, word)));
    return { sentence, word, phrase };
  });
}

/** Returns the term to look up: the phrase's base form, or the word as it is written. */
export function getTargetText({ word, phrase }: TapTarget): string {
  return phrase?.term ?? word.text;
}

export function getTargetSpans({ word, phrase }: TapTarget): TextSpan[] {
  return phrase?.spans ?? [word];
}

/** Returns the dictionary form of `text` as far as the article knows it, with no connection. */
export function getBaseForm(index: ArticleIndex, text: string): string {
  const key = getTermKey(text);
  return index.glossaryByKey.get(key)?.term ?? index.baseFormsByKey.get(key) ?? text;
}

/** Returns the targets of `sentence` that are in the glossary, each term once. */
export function listHardTargets(index: ArticleIndex, sentence: TextSpan): TapTarget[] {
  const targets = listTapTargets(index.article, sentence).map(
    (target) => [getTermKey(getTargetText(target)), target] as const,
  );
  return [...new Map(targets.filter(([key]) => index.glossaryByKey.has(key))).values()];
}
