import type { Article } from '@/api/reading';

import { getParagraphText } from './articleIndex';

const MIN_SECTION_COUNT = 3;
/** A text with more headings than this is a list of short lines. */
const MAX_SECTION_COUNT = 60;

export interface Section {
  title: string;
  paragraphIndex: number;
}

/** Returns the article's headings, or none if they would not make a useful table of contents. */
export function listSections(article: Article): Section[] {
  const sections = article.paragraphs
    .flatMap((paragraph, paragraphIndex) =>
      paragraph.isHeading ? [{ title: getParagraphText(article, paragraph), paragraphIndex }] : [],
    )
    .filter(({ title }) => title !== article.title);
  return sections.length >= MIN_SECTION_COUNT && sections.length <= MAX_SECTION_COUNT
    ? sections
    : [];
}
