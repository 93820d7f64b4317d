import { type Level, LEVELS } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { OptionCard } from './OptionCard';
import { Column } from './Stack';

export const LEVEL_OPTIONS: Record<Level, { title: string; subtitle: string }> = {
  B1: { title: 'B1 · Foundation', subtitle: 'I get by, but I often search for words.' },
  B2: { title: 'B2 · Upper-intermediate', subtitle: 'I work or study in English, with effort.' },
  C1: { title: 'C1 · Advanced', subtitle: 'I’m fluent and want to sound natural.' },
};

interface LevelPickerProps {
  level: Level | undefined;
  onChange(level: Level): void;
}

export function LevelPicker({ level, onChange }: LevelPickerProps): ReactElement {
  return (
    <Column role="radiogroup" aria-label="Level">
      {LEVELS.map((option) => (
        <OptionCard
          key={option}
          {...LEVEL_OPTIONS[option]}
          role="radio"
          isSelected={option === level}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}
