import { countWords } from '@offcuff/domain';

import { hasFinalPunctuation } from '../language/text/split-paragraphs';

const MIN_PROSE_WORD_COUNT = 8;

const END_MATTER_HEADING =
  /^(?:references?(?: (?:&|and) \w+)?|(?:foot|end)?notes(?: to editors)?|see also|external links|further reading|downloads|share(?: this \w+)?|related (?:articles|content|stories|terms)|(?:news )?media (?:contacts?|enquiries)|explore more|keep exploring|-end-):?$/i;
const SYNDICATION_NOTICE = /^The post .+ appeared first on /;
const BARE_URL = /^https?:\/\/\S+$/;

/** Drops the labels, bylines, links and reference lists that surround an article's prose. */
export function removeBoilerplate(paragraphs: string[]): string[] {
  const candidates = paragraphs.filter(
    (paragraph) => !BARE_URL.test(paragraph) && !SYNDICATION_NOTICE.test(paragraph),
  );
  const firstProseIndex = candidates.findIndex(isProse);
  if (firstProseIndex === -1) {
    return [];
  }

  const content = candidates.slice(firstProseIndex);
  const endMatterIndex = content.findIndex((paragraph) => END_MATTER_HEADING.test(paragraph));
  const article = endMatterIndex === -1 ? content : content.slice(0, endMatterIndex);
  return article.slice(0, article.findLastIndex(isCompleteSentence) + 1);
}

function isProse(paragraph: string): boolean {
  return hasFinalPunctuation(paragraph) && countWords(paragraph) >= MIN_PROSE_WORD_COUNT;
}

function isCompleteSentence(paragraph: string): boolean {
  return hasFinalPunctuation(paragraph) && !paragraph.endsWith(':');
}
