import type { Audience, DraftType } from '@offcuff/domain';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type Feedback = Schema<'Feedback'>;
export type FeedbackItem = Schema<'FeedbackItem'>;
export type WritingPrompt = Schema<'WritingPrompt'>;

interface CheckRequest {
  draftId: string;
  type: DraftType;
  title: string;
  body: string;
  prompt: string | null;
  audience: Audience | null;
}

export function checkDraft(api: ApiClient, request: CheckRequest): Promise<Feedback> {
  return unwrapResponse(api.POST('/ai/feedback', { body: request }));
}

export function fetchFeedback(api: ApiClient, draftId: string): Promise<Feedback> {
  return unwrapResponse(api.GET('/ai/feedback/{draftId}', { params: { path: { draftId } } }));
}

export async function fetchWritingPrompts(api: ApiClient): Promise<WritingPrompt[]> {
  return (await unwrapResponse(api.GET('/writing-prompts'))).prompts;
}
