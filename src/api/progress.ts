import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type MistakeGroup = Schema<'MistakeGroup'>;
export type MistakeOccurrence = Schema<'MistakeOccurrence'>;
export type Progress = Schema<'Progress'>;
export type ProgressPoint = Schema<'ProgressPoint'>;

export const PROGRESS_QUERY_KEY = ['progress'];

export function fetchProgress(api: ApiClient): Promise<Progress> {
  return unwrapResponse(api.GET('/progress'));
}

export function fetchMistakeDetail(
  api: ApiClient,
  patternId: string,
): Promise<Schema<'MistakeDetail'>> {
  return unwrapResponse(
    api.GET('/progress/mistakes/{patternId}', { params: { path: { patternId } } }),
  );
}
