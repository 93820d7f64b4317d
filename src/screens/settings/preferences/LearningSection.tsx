import { GOALS } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';

import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { LEVEL_OPTIONS } from '@/components/LevelPicker';
import { Presence } from '@/components/Presence';
import { SyncNotice } from '@/components/SyncNotice';
import { useSettings } from '@/hooks/useSettings';
import { GOAL_LABELS } from '@/wording/labels';

import { SettingsCard, SettingsRow } from '../SettingsCard';
import { type LearningField, LearningSheet } from './LearningSheet';

export function LearningSection(): ReactElement | null {
  const settings = useSettings();
  const [editedField, setEditedField] = useState<LearningField | null>(null);

  if (!settings) {
    return null;
  }
  const chosenGoals = GOALS.filter((goal) => settings.goals.includes(goal));

  return (
    <>
      <SyncNotice offlineMessage="Your changes will sync later." />
      <SettingsCard title="Learning">
        <SettingsRow
          title="Level"
          subtitle={LEVEL_OPTIONS[settings.level].title}
          leading={<IconBox icon="trending-up-outline" tint="blue" />}
          onPress={() => setEditedField('level')}
        />
        <Divider />
        <SettingsRow
          title="Goals"
          subtitle={chosenGoals.map((goal) => GOAL_LABELS[goal]).join(', ')}
          leading={<IconBox icon="flag-outline" tint="green" />}
          onPress={() => setEditedField('goals')}
        />
      </SettingsCard>
      <Presence>
        {editedField && (
          <LearningSheet
            field={editedField}
            savedSettings={settings}
            onClose={() => setEditedField(null)}
          />
        )}
      </Presence>
    </>
  );
}
