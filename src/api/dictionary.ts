import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export function defineTerm(
  api: ApiClient,
  body: { term: string; sentence?: string },
): Promise<Schema<'TermDefinition'>> {
  return unwrapResponse(api.POST('/ai/define', { body }));
}
