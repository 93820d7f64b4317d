import { COIN_REWARDS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GoalPicker } from '@/components/GoalPicker';
import { IconButton } from '@/components/IconButton';
import { LevelPicker } from '@/components/LevelPicker';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Reveal } from '@/components/Reveal';
import { ScrollScreen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSession } from '@/hooks/useSession';

import { AuthHeading } from './AuthHeading';
import { useOnboardingForm } from './useOnboardingForm';

const STEPS = {
  level: {
    progress: 0.5,
    title: 'What’s your level?',
    subtitle: 'You can change it later in Settings.',
    note: 'Not sure? Start with B2.',
    actionLabel: 'Continue',
  },
  goals: {
    progress: 1,
    title: 'What are your goals?',
    subtitle: 'Choose one or more.',
    note: 'Coins unlock speaking partners and games.',
    actionLabel: `Start with ${COIN_REWARDS.welcome} coins`,
  },
};

export function OnboardingScreen(): ReactElement {
  const { signOut } = useSession();
  const { control, step, goBack, submitStep, isSubmitting, validationMessage, submitError } =
    useOnboardingForm();
  const { progress, title, subtitle, note, actionLabel } = STEPS[step];
  useAndroidBackButton(goBack);
  useAnnouncement(title);

  const header = (
    <Row gap="section">
      {goBack && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <Column isFlexible>
        <ProgressBar label="Set-up progress" progress={progress} />
      </Column>
      <Button label="Sign out" variant="text" isCompact onPress={() => void signOut()} />
    </Row>
  );
  const footer = (
    <>
      {validationMessage && (
        <Notice tint="red" icon="alert-circle-outline" message={validationMessage} />
      )}
      {submitError && <ErrorNotice error={submitError} />}
      <Button label={actionLabel} isLoading={isSubmitting} onPress={submitStep} />
      <AppText variant="caption" color="textSecondary" align="center">
        {note}
      </AppText>
    </>
  );

  return (
    <ScrollScreen contentKey={step} header={header} footer={footer}>
      <Reveal>
        <Column gap="large">
          <AuthHeading title={title} subtitle={subtitle} />
          {step === 'level' ? (
            <Controller
              control={control}
              name="level"
              render={({ field }) => <LevelPicker level={field.value} onChange={field.onChange} />}
            />
          ) : (
            <Controller
              control={control}
              name="goals"
              render={({ field }) => <GoalPicker goals={field.value} onChange={field.onChange} />}
            />
          )}
        </Column>
      </Reveal>
    </ScrollScreen>
  );
}
