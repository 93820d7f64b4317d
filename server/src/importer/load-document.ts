import { createReadStream } from 'node:fs';

import { decodeBuffer } from 'encoding-sniffer';

import { describeError, ImportError } from './import-error';
import type { LoadLimits } from './limits';
import { resolveWebUrl } from './web-url';

const USER_AGENT = 'Offcuff article importer';

export interface LoadedDocument {
  text: string;
  /** The URL after redirects; undefined for a file. */
  url?: string;
}

/** Loads and decodes the HTTP(S) URL or file at `location`. Rejects with an ImportError. */
export async function loadDocument(
  location: string,
  limits: LoadLimits,
  fetchUrl: typeof fetch,
): Promise<LoadedDocument> {
  const signal = AbortSignal.timeout(limits.timeoutMilliseconds);
  try {
    if (resolveWebUrl(location)) {
      return await downloadDocument(location, limits, signal, fetchUrl);
    }
    return { text: await readText(createReadStream(location, { signal }), limits) };
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    const cause = signal.aborted
      ? `timed out after ${limits.timeoutMilliseconds} ms`
      : describeError(error);
    throw new ImportError('unreachable', cause);
  }
}

async function downloadDocument(
  url: string,
  limits: LoadLimits,
  signal: AbortSignal,
  fetchUrl: typeof fetch,
): Promise<LoadedDocument> {
  const response = await fetchUrl(url, { signal, headers: { 'User-Agent': USER_AGENT } });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new ImportError('unreachable', `HTTP status ${response.status}`);
  }
  const charset = /charset="?([\w-]+)/i.exec(response.headers.get('Content-Type') ?? '')?.[1];
  return { text: await readText(response.body, limits, charset), url: response.url || url };
}

async function readText(
  stream: AsyncIterable<Uint8Array>,
  { maxBytes }: LoadLimits,
  charset?: string,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ImportError('too large', `over ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return decodeBuffer(Buffer.concat(chunks), {
    defaultEncoding: 'utf-8',
    transportLayerEncodingLabel: charset,
  });
}
