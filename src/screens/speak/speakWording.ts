import { type Scenario, TARGET_WPM } from '@offcuff/domain';

import type { Persona } from '@/api/personas';
import { SCENARIO_LABELS } from '@/wording/labels';

export function formatConversationTitle(scenario: Scenario, persona: Persona | undefined): string {
  const label = scenario === 'custom' ? 'Conversation' : SCENARIO_LABELS[scenario];
  return persona ? `${label} with ${persona.shortName}` : label;
}

export function formatPersonaStyle({ style, description }: Persona): string {
  return `${style}. ${description}`;
}

export function describePace(wpm: number): string {
  if (wpm < TARGET_WPM.min) {
    return 'A little slow';
  }
  return wpm > TARGET_WPM.max ? 'A little fast' : 'A natural pace';
}

/** Returns `0:07` or `2:00`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
