import { PREVIEW_URL } from './environment';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await fetch(`${PREVIEW_URL}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`preview bundle failed to build, status=${response.status}\n${body}`);
  }
}
