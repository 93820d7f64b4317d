import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserScope } from '@/hooks/useUserScope';

export interface ReviewReward {
  /** Undefined until the session is recorded; 0 if today's reward was earned before. */
  coins: number | undefined;
  error: Error | null;
  retryReward(): void;
}

/** Records the practice once `isFinished`. Undoing the last answer does not take the coins back. */
export function useReviewReward(isFinished: boolean): ReviewReward {
  const { practice } = useUserScope();
  const [coins, setCoins] = useState<number>();
  const { mutate, error } = useMutation({
    mutationFn: () => practice.completePractice('review'),
    onSuccess: (earnedCoins) => setCoins((earlierCoins = 0) => earlierCoins + earnedCoins),
  });

  useEffect(() => {
    if (isFinished) {
      mutate();
    }
  }, [isFinished, mutate]);

  return { coins, error, retryReward: () => mutate() };
}
