import type { Scenario } from '@offcuff/domain';

import type { IconName } from '@/components/Icon';
import type { TintName } from '@/theme/colors';

interface ScenarioOption {
  icon: IconName;
  tint: TintName;
  description: string;
  contextLabel: string;
  contextPlaceholder: string;
}

export const SCENARIO_OPTIONS: Record<Scenario, ScenarioOption> = {
  interview: {
    icon: 'briefcase-outline',
    tint: 'blue',
    description: 'Talk about your work',
    contextLabel: 'Job advert (optional)',
    contextPlaceholder: 'Paste the advert, or name the role',
  },
  smallTalk: {
    icon: 'cafe-outline',
    tint: 'gold',
    description: 'Keep a chat going',
    contextLabel: 'Where are you? (optional)',
    contextPlaceholder: 'A conference dinner, a first day at work…',
  },
  meeting: {
    icon: 'people-outline',
    tint: 'green',
    description: 'Make your case',
    contextLabel: 'Agenda (optional)',
    contextPlaceholder: 'Paste the agenda, or name the project',
  },
  custom: {
    icon: 'create-outline',
    tint: 'plum',
    description: 'Rehearse anything',
    contextLabel: 'The situation (optional)',
    contextPlaceholder: 'Asking my landlord to fix the heating…',
  },
};
