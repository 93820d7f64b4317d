import { ImportError } from './import-error';
import type { ImportLimits } from './limits';
import { loadDocument } from './load-document';
import { readFeed } from './read-feed';
import { readJsonLines } from './read-json-lines';
import { readPage } from './read-page';
import type { ImportInput, ImportItem } from './types';

const FIRST_ELEMENT = /<(?:\w+:)?(\w+)/;
const FEED_ROOT_NAMES = ['rss', 'rdf', 'feed'];

export interface InputReaderOptions {
  fetchUrl: typeof fetch;
  limits: ImportLimits;
}

/** Loads `input`, detects its format from its content and lists its items. */
export async function readInput(
  input: ImportInput,
  { fetchUrl, limits }: InputReaderOptions,
): Promise<ImportItem[]> {
  const document = await loadDocument(input.location, limits.input, fetchUrl);
  const text = document.text.trimStart();

  if (!text.startsWith('<')) {
    if (text.startsWith('[')) {
      throw new ImportError('malformed', 'expected JSON Lines, not an array');
    }
    if (/^\s*\{/m.test(text)) {
      return readJsonLines(document.text, input);
    }
    throw new ImportError('malformed', 'expected RSS, Atom, HTML or JSON Lines');
  }
  if (FEED_ROOT_NAMES.includes(getRootElementName(text))) {
    return readFeed({ ...document, text }, input, (url) =>
      loadDocument(url, limits.linkedPage, fetchUrl),
    );
  }
  const page = readPage(document);
  const candidate = {
    ...page,
    source: input.source,
    publisher: input.publisher ?? page.publisher,
    license: input.license ?? page.license,
  };
  return [{ label: page.title ?? input.location, loadCandidate: async () => candidate }];
}

function getRootElementName(markup: string): string {
  return FIRST_ELEMENT.exec(markup.replace(/<!--.*?-->/gs, ''))?.[1]?.toLowerCase() ?? '';
}
