import type { Goal, Level } from '@offcuff/domain';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Phrase = Schema<'Phrase'>;

/** An omitted `goal` or `level` means the profile's. */
export function fetchPhrasePage(
  api: ApiClient,
  query: { goal?: Goal; level?: Level; cursor?: string },
): Promise<Schema<'PhrasePage'>> {
  return unwrapResponse(api.GET('/phrases', { params: { query } }));
}
