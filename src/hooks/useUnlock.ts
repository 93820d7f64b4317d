import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY } from '@/api/account';
import { GAMES_QUERY_KEY } from '@/api/games';
import { PERSONAS_QUERY_KEY } from '@/api/personas';
import { SHOP_QUERY_KEY, type ShopItem, unlockItem } from '@/api/shop';

import { useServices } from './useServices';
import { useToast } from './useToast';
import { useUserScope } from './useUserScope';

export type UnlockableItem = Pick<
  ShopItem,
  'itemType' | 'itemId' | 'title' | 'description' | 'coinCost'
>;

const LIST_QUERY_KEYS = { persona: PERSONAS_QUERY_KEY, gamePack: GAMES_QUERY_KEY };

/** Spends coins on `item`. The balance is never changed optimistically. */
export function useUnlock({
  itemType,
  itemId,
  title,
}: UnlockableItem): UseMutationResult<void, Error, void> {
  const { api, queryClient, sync } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();

  return useMutation({
    async mutationFn() {
      // Pending earnings count toward the price once they have synced.
      await sync.syncNow();
      await unlockItem(api, { itemType, itemId });
    },
    onSuccess() {
      haptics.playEffect('success');
      showToast({ message: `${title} unlocked` });
    },
    // Also after a failure: a refusal means a stale balance, and a lost reply may have been charged.
    onSettled: () =>
      Promise.all(
        [ACCOUNT_QUERY_KEY, SHOP_QUERY_KEY, LIST_QUERY_KEYS[itemType]].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
