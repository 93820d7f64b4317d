import { COIN_REWARDS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GoalPicker } from '@/components/GoalPicker';
import { LevelPicker } from '@/components/LevelPicker';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { useSession } from '@/hooks/useSession';

import { useOnboardingForm } from './useOnboardingForm';

export function OnboardingScreen(): ReactElement {
  const { signOut } = useSession();
  const { control, submitForm, isSubmitting, validationMessage, submitError } = useOnboardingForm();

  const header = (
    <TabHeader title="Make it yours">
      <Button label="Sign out" variant="text" isCompact onPress={() => void signOut()} />
    </TabHeader>
  );
  const footer = (
    <>
      {validationMessage && (
        <Notice tint="red" icon="alert-circle-outline" message={validationMessage} />
      )}
      {submitError && <ErrorNotice error={submitError} />}
      <Button
        label={`Start with ${COIN_REWARDS.welcome} coins`}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <SectionHeading title="Your level" />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelPicker level={field.value} onChange={field.onChange} />}
      />
      <SectionHeading title="Your goals · choose one or more" />
      <Controller
        control={control}
        name="goals"
        render={({ field }) => <GoalPicker goals={field.value} onChange={field.onChange} />}
      />
      <AppText variant="caption" color="textMuted" align="center">
        You can change both later in Settings.
      </AppText>
    </ScrollScreen>
  );
}
