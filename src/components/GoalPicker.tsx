import { type Goal, GOALS } from '@offcuff/domain';
import type { ReactElement } from 'react';

import type { TintName } from '@/theme/colors';
import { GOAL_LABELS } from '@/wording/labels';

import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { OptionCard } from './OptionCard';
import { Column } from './Stack';

const GOAL_OPTIONS: Record<Goal, { subtitle: string; icon: IconName; tint: TintName }> = {
  work: { subtitle: 'Emails and meetings', icon: 'briefcase-outline', tint: 'blue' },
  study: { subtitle: 'Essays and seminars', icon: 'school-outline', tint: 'green' },
  dailyLife: { subtitle: 'Small talk and errands', icon: 'cafe-outline', tint: 'red' },
  exams: { subtitle: 'Writing and speaking', icon: 'ribbon-outline', tint: 'plum' },
};

interface GoalPickerProps {
  goals: readonly Goal[];
  onChange(goals: Goal[]): void;
}

export function GoalPicker({ goals, onChange }: GoalPickerProps): ReactElement {
  function toggleGoal(goal: Goal): void {
    onChange(goals.includes(goal) ? goals.filter((other) => other !== goal) : [...goals, goal]);
  }

  return (
    <Column>
      {GOALS.map((goal) => {
        const { subtitle, icon, tint } = GOAL_OPTIONS[goal];
        return (
          <OptionCard
            key={goal}
            role="checkbox"
            title={GOAL_LABELS[goal]}
            subtitle={subtitle}
            leading={<IconBox icon={icon} tint={tint} />}
            isSelected={goals.includes(goal)}
            onPress={() => toggleGoal(goal)}
          />
        );
      })}
    </Column>
  );
}
