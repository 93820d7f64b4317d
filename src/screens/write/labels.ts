import type { Audience, DraftType } from '@offcuff/domain';

import type { Draft } from '@/stores/draftStore';

const OPENING_WORD_COUNT = 6;

export const DRAFT_TYPE_LABELS: Record<DraftType, string> = {
  email: 'Email',
  essay: 'Essay',
  prompt: 'Prompt',
};

export const AUDIENCE_LABELS: Record<Audience, string> = {
  manager: 'Manager',
  colleague: 'Colleague',
  client: 'Client',
  professor: 'Professor',
  friend: 'Friend',
};

/** Returns `To your manager`, or `fallback` when there is no audience. */
export function formatAudience(audience: Audience | null, fallback: string): string {
  return audience ? `To your ${AUDIENCE_LABELS[audience].toLowerCase()}` : fallback;
}

/** A draft with no title is named by its opening words. */
export function formatDraftTitle({ title, body }: Pick<Draft, 'title' | 'body'>): string {
  const openingWords = body.trim().split(/\s+/, OPENING_WORD_COUNT).join(' ');
  return title.trim() || (openingWords ? `${openingWords}…` : 'Untitled');
}
