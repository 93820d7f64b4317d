import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type AnswerResult, submitAnswer } from '@/api/games';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useUserScope } from '@/hooks/useUserScope';

import type { GradedAnswer } from './roundState';

export function useAnswerSubmission(
  { roundId, itemId }: { roundId: string; itemId: string },
  onGraded: (gradedAnswer: GradedAnswer) => void,
): UseMutationResult<AnswerResult, Error, string> {
  const { api } = useUserScope();
  const { haptics } = useServices();
  const refreshAccount = useRefreshAccount();

  return useMutation({
    mutationFn: (answer: string) => submitAnswer(api, roundId, { itemId, answer }),
    onSuccess(result, answer) {
      haptics.playEffect(result.isCorrect ? 'success' : 'warning');
      refreshAccount();
      onGraded({ ...result, itemId, answer });
    },
  });
}
