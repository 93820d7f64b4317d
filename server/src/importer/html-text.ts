/// <reference lib="dom" />

import { parseHTML } from 'linkedom';

import { normalizeLine, splitParagraphs } from '../language/text/split-paragraphs';

const BLOCK_ELEMENT =
  /^(?:p|div|br|hr|h[1-6]|ul|ol|li|dl|dt|dd|blockquote|section|article|main|header|tr|td)$/i;
const NON_PROSE_SELECTOR = `script, style, noscript, template, svg, math, iframe, video, audio,
  button, select, nav, aside, footer, figure, figcaption, table, pre, [role="note"],
  sup.reference, sup.noprint, .mw-editsection, .toc, .caption, .thumbcaption, .wp-caption-text`;
const MARKUP = /<\/[a-z][a-z\d]*>|<(?:p|br|hr|img)\b[^<>]*>/i;
const ENTITY = /&(?:#\d+|#x[\da-f]+|[a-z][a-z\d]+);/gi;

export function parseHtmlDocument(html: string): Document {
  // linkedom does not add the elements that HTML allows a page to omit.
  const fullHtml = /<body[\s>]/i.test(html) ? html : `<html><body>${html}</body></html>`;
  return parseHTML(fullHtml).document;
}

/** Removes everything but prose from `root`, and returns the text of its block elements. */
export function extractParagraphs(root: Element): string[] {
  for (const element of root.querySelectorAll(NON_PROSE_SELECTOR)) {
    element.remove();
  }
  for (const element of root.querySelectorAll('p, li')) {
    if (isNavigationLink(element)) {
      element.remove();
    }
  }
  return renderText(root)
    .split('\n')
    .map(normalizeLine)
    .filter((paragraph) => paragraph !== '');
}

/** Returns the paragraphs of a field that may hold either HTML or plain text. */
export function convertToParagraphs(content: string): string[] {
  if (MARKUP.test(content)) {
    return extractParagraphs(parseHtmlDocument(content).body);
  }
  return splitParagraphs(content.replace(ENTITY, decodeEntity));
}

/** Returns a field that may hold HTML as one line of text, or undefined if it has no text. */
export function convertToLine(content: string | null | undefined): string | undefined {
  return convertToParagraphs(content ?? '').join(' ') || undefined;
}

function isNavigationLink(element: Element): boolean {
  return element.querySelector('a')?.textContent?.trim() === element.textContent?.trim();
}

function decodeEntity(entity: string): string {
  return parseHtmlDocument(entity).body.textContent;
}

function renderText(node: Node): string {
  if (node.nodeName === '#text') {
    return (node.textContent ?? '').replace(/\s+/g, ' ');
  }
  const text = Array.from(node.childNodes, renderText).join('');
  return BLOCK_ELEMENT.test(node.nodeName) ? `\n${text}\n` : text;
}
