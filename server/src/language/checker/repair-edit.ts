import type { TextSpan } from '@offcuff/domain';

import { chooseIndefiniteArticle } from '../text/indefinite-article';
import { capitalizeText, isCapitalized } from '../text/letter-case';

export interface TextEdit extends TextSpan {
  suggestion: string;
}

/** Longer than any word that a repair reads beside the edit. */
const CONTEXT_LENGTH = 60;
const IRREGULAR_NEGATIONS: [RegExp, string][] = [
  [/\b(w)illn't/i, "$1on't"],
  [/\b(can)n't/i, "$1't"],
  [/\b(am|may|be|been)n't/i, '$1 not'],
];

/**
 * Adjusts `edit` so that applying it to the sentence `text` leaves whole words, single spaces, the right
 * `a` or `an` and an opening capital. The span grows only where a neighbor must change.
 */
export function repairEdit(text: string, edit: TextEdit): TextEdit {
  const suggestion = edit.suggestion.replace(/ +/g, ' ').replace(/ (?=[,.;:?!])/g, '');
  const wholeWordEdit = coverContractions(text, { ...edit, suggestion: suggestion.trim() });
  const opensSentence = !/[\p{L}\p{N}]/u.test(text.slice(0, wholeWordEdit.start));
  const repairedEdit = repairSpaces(
    text,
    repairArticles(text, opensSentence ? coverNewOpener(text, wholeWordEdit) : wholeWordEdit),
  );
  const needsCapital = opensSentence && isCapitalized(text.slice(repairedEdit.start));
  return needsCapital
    ? { ...repairedEdit, suggestion: capitalizeText(repairedEdit.suggestion) }
    : repairedEdit;
}

function readBefore(text: string, { start }: TextSpan, pattern: RegExp): string {
  return pattern.exec(text.slice(Math.max(0, start - CONTEXT_LENGTH), start))?.[0] ?? '';
}

function readAfter(text: string, { end }: TextSpan, pattern: RegExp): string {
  return pattern.exec(text.slice(end, end + CONTEXT_LENGTH))?.[0] ?? '';
}

function coverContractions(text: string, edit: TextEdit): TextEdit {
  const head = /^[\p{L}']/u.test(text.slice(edit.start)) ? readBefore(text, edit, /\p{L}+$/u) : '';
  const tail = readAfter(text, edit, /^(?:n't|not|'(?:m|re|ve|ll|d|s))\b/);
  const fullHead = head.replace(/^(w)o$/i, '$1ill').replace(/^(c)a$/i, '$1an');
  const separator = head && /^[\p{L}\p{N}]/u.test(edit.suggestion) ? ' ' : '';
  const suggestion = IRREGULAR_NEGATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    fullHead + separator + edit.suggestion + tail.replace(/^not$/, ' not'),
  );
  return { start: edit.start - head.length, end: edit.end + tail.length, suggestion };
}

/** When the first word is deleted, the next one joins the edit to receive the capital. */
function coverNewOpener(text: string, edit: TextEdit): TextEdit {
  if (edit.suggestion !== '') {
    return edit;
  }
  const following = readAfter(text, edit, /^[, ]*[\p{L}\p{N}'-]+/u);
  return { ...edit, end: edit.end + following.length, suggestion: following.replace(/^[, ]+/, '') };
}

function repairArticles(text: string, edit: TextEdit): TextEdit {
  const followingText = readAfter(text, edit, /^.*/);
  const suggestion = edit.suggestion.replace(/(?<!\S)an?(?!\S)/g, (article, offset: number) =>
    chooseIndefiniteArticle(edit.suggestion.slice(offset + article.length) + followingText),
  );
  const oldArticle = readBefore(text, edit, /(?<!\S)an? $|(?<=^|[.!?] )An? $/);
  const newArticle = chooseIndefiniteArticle(suggestion + followingText);
  if (!oldArticle || oldArticle.trim().toLowerCase() === newArticle) {
    return { ...edit, suggestion };
  }
  const casedArticle = isCapitalized(oldArticle) ? capitalizeText(newArticle) : newArticle;
  return {
    ...edit,
    start: edit.start - oldArticle.length,
    suggestion: `${casedArticle} ${suggestion}`.trim(),
  };
}

function repairSpaces(text: string, edit: TextEdit): TextEdit {
  const spaceBefore = readBefore(text, edit, / +$/);
  const spaceAfter = readAfter(text, edit, /^ +/);
  if (edit.suggestion === '' && spaceBefore && spaceAfter) {
    return { ...edit, end: edit.end + spaceAfter.length };
  }
  if (/^(?:$|[,.;:?!])/.test(edit.suggestion)) {
    return { ...edit, start: edit.start - spaceBefore.length };
  }
  const replacesPunctuation = /^[,;:]/.test(text.slice(edit.start)) && !spaceBefore;
  return replacesPunctuation ? { ...edit, suggestion: ` ${edit.suggestion}` } : edit;
}
