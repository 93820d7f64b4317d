import { Readability } from '@mozilla/readability';

import { convertToLine, extractParagraphs, parseHtmlDocument } from './html-text';
import { describeError, ImportError } from './import-error';
import { MAX_HTML_ELEMENT_COUNT } from './limits';
import type { LoadedDocument } from './load-document';
import { removeBoilerplate } from './remove-boilerplate';
import type { ArticleCandidate } from './types';
import { resolveWebUrl } from './web-url';

const CREATIVE_COMMONS_URL = /\/\/creativecommons\.org\/licenses\/([a-z-]+)\/(\d\.\d)/;

type ReadabilityResult = ReturnType<Readability<Element>['parse']>;

/** Extracts the main article and its metadata from an HTML page. Throws an ImportError. */
export function readPage(page: LoadedDocument): ArticleCandidate {
  const document = parseHtmlDocument(page.text);
  // Readability rewrites the document, so everything else is read first.
  const url = findLinkUrl(document, 'link[rel="canonical"]', page.url) ?? page.url;
  const licenseUrl = findLinkUrl(document, '[rel~="license"], link[rel="copyright"]', url);
  const heading = convertToLine(document.querySelector('h1')?.textContent);

  const article = runReadability(document);
  const title = convertToLine(article?.title);
  return {
    title: heading && (!title || title.startsWith(heading)) ? heading : title,
    paragraphs: article?.content ? removeBoilerplate(extractParagraphs(article.content)) : [],
    author: convertToLine(article?.byline)?.replace(/^by /i, ''),
    publisher: convertToLine(article?.siteName) ?? (url && new URL(url).hostname),
    url,
    license: licenseUrl && getLicenseName(licenseUrl),
    publishedAt: article?.publishedTime ?? undefined,
  };
}

function findLinkUrl(document: Document, selector: string, baseUrl?: string): string | undefined {
  const reference = document.querySelector(selector)?.getAttribute('href');
  return resolveWebUrl(reference ?? undefined, baseUrl);
}

/** Returns the SPDX id of a Creative Commons license, and any other `licenseUrl` as it is. */
function getLicenseName(licenseUrl: string): string {
  const [, terms, version] = CREATIVE_COMMONS_URL.exec(licenseUrl) ?? [];
  return terms ? `CC-${terms.toUpperCase()}-${version}` : licenseUrl;
}

function runReadability(document: Document): ReadabilityResult {
  try {
    return new Readability<Element>(document, {
      keepClasses: true,
      maxElemsToParse: MAX_HTML_ELEMENT_COUNT,
      serializer: (node) => node as Element,
    }).parse();
  } catch (error) {
    throw new ImportError('malformed', describeError(error));
  }
}
