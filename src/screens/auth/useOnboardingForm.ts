import { zodResolver } from '@hookform/resolvers/zod';
import { GOALS, LEVELS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { type Account, ACCOUNT_QUERY_KEY, createProfile } from '@/api/account';
import { useServices } from '@/hooks/useServices';
import { useUserScope } from '@/hooks/useUserScope';

const onboardingSchema = z.object({
  level: z.enum(LEVELS, 'Choose your level.'),
  goals: z.array(z.enum(GOALS)).min(1, 'Choose at least one goal.'),
});

type OnboardingValues = z.output<typeof onboardingSchema>;

interface OnboardingForm {
  control: Control<OnboardingValues>;
  step: keyof OnboardingValues;
  /** Undefined on the first step. */
  goBack: (() => void) | undefined;
  submitStep(): void;
  isSubmitting: boolean;
  validationMessage: string | undefined;
  submitError: Error | null;
}

export function useOnboardingForm(): OnboardingForm {
  const { clock } = useServices();
  const { api, queryClient } = useUserScope();
  const {
    control,
    handleSubmit,
    trigger,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { goals: [] },
    mode: 'onChange',
  });
  const [step, setStep] = useState<keyof OnboardingValues>('level');

  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: OnboardingValues) =>
      createProfile(api, { ...values, timeZone: clock.getTimeZone() }),
    onSuccess(profile) {
      queryClient.setQueryData<Account>(
        ACCOUNT_QUERY_KEY,
        (account) => account && { ...account, profile },
      );
    },
  });

  async function submitLevel(): Promise<void> {
    if (await trigger('level')) {
      setStep('goals');
    }
  }
  const submitGoals = handleSubmit((values) => mutate(values));

  return {
    control,
    step,
    goBack: step === 'goals' ? () => setStep('level') : undefined,
    submitStep: () => void (step === 'level' ? submitLevel() : submitGoals()),
    isSubmitting: isPending,
    validationMessage: errors[step]?.message,
    submitError: error,
  };
}
