/**
 * Returns `reference` as an absolute HTTP(S) URL without its fragment and tracking parameters,
 * or undefined if it is anything else. An item's link can therefore never name a local file.
 */
export function resolveWebUrl(reference?: string, baseUrl?: string): string | undefined {
  if (!reference || !URL.canParse(reference, baseUrl)) {
    return undefined;
  }
  const url = new URL(reference, baseUrl);
  if (url.protocol !== 'http:' && url.protocol !== 'https:') {
    return undefined;
  }

  url.hash = '';
  for (const name of [...url.searchParams.keys()]) {
    if (name.startsWith('utm_')) {
      url.searchParams.delete(name);
    }
  }
  return url.href;
}
