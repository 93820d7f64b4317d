import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { GoalPicker } from '@/components/GoalPicker';
import { LevelPicker } from '@/components/LevelPicker';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useUserScope } from '@/hooks/useUserScope';
import type { Settings } from '@/stores/settingsStore';

export type LearningField = keyof Settings;

interface LearningSheetProps {
  field: LearningField;
  savedSettings: Settings;
  onClose(): void;
}

export function LearningSheet({ field, savedSettings, onClose }: LearningSheetProps): ReactElement {
  const { settings } = useUserScope();
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const { level, goals } = { ...savedSettings, ...changes };
  const { mutate, error } = useMutation({
    mutationFn: () => settings.saveSettings({ level, goals }),
    onSuccess: onClose,
  });
  const hasNoGoal = goals.length === 0;

  const footer = (
    <>
      {hasNoGoal && (
        <Notice tint="red" icon="alert-circle-outline" message="Choose at least one goal." />
      )}
      {error && <ErrorNotice error={error} />}
      <Button label="Save" isDisabled={hasNoGoal} onPress={mutate} />
    </>
  );

  return (
    <Sheet title={`Your ${field}`} footer={footer} onClose={onClose}>
      {field === 'level' ? (
        <LevelPicker level={level} onChange={(newLevel) => setChanges({ level: newLevel })} />
      ) : (
        <GoalPicker goals={goals} onChange={(newGoals) => setChanges({ goals: newGoals })} />
      )}
    </Sheet>
  );
}
