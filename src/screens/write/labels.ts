import type { Audience, DraftType } from '@offcuff/domain';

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

export function formatDraftTitle(title: string): string {
  return title.trim() || 'Untitled';
}
