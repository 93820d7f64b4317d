import type { UnlockItemType } from '@offcuff/domain';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type ShopItem = Schema<'ShopItem'>;
export type CoinTxn = Schema<'CoinTxn'>;

/** The prefix of the catalog's and the coin history's query keys. */
export const SHOP_QUERY_KEY = ['shop'];

export async function fetchShopItems(api: ApiClient): Promise<ShopItem[]> {
  return (await unwrapResponse(api.GET('/shop'))).items;
}

export function fetchCoinHistoryPage(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Schema<'CoinHistoryPage'>> {
  return unwrapResponse(api.GET('/coins/history', { params: { query: { cursor } } }));
}

export async function unlockItem(
  api: ApiClient,
  body: { itemType: UnlockItemType; itemId: string },
): Promise<void> {
  await unwrapResponse(api.POST('/unlocks', { body }));
}
