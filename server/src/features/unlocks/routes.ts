import { UNLOCK_ITEM_TYPES } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { contentIdSchema } from '../../http/schemas';
import { buyItem, listShopItems, shopItemSchema } from './catalog';

const listShopItemsRoute = defineRoute(
  {
    operationId: 'listShopItems',
    summary: 'List the personas and game packs that cost coins, cheapest first',
    method: 'get',
    path: '/shop',
    access: 'user',
    response: z.object({ items: z.array(shopItemSchema) }),
  },
  async ({ context, user }) => ({ items: await listShopItems(context, user.id) }),
);

const unlockItemRoute = defineRoute(
  {
    operationId: 'unlockItem',
    summary: 'Spend coins on a persona or a game pack; repeating it charges nothing',
    method: 'post',
    path: '/unlocks',
    access: 'profile',
    body: z.object({ itemType: z.enum(UNLOCK_ITEM_TYPES), itemId: contentIdSchema }),
    response: z.object({ coins: z.int().describe('The balance after the unlock') }),
    errors: { 404: 'No such item', 409: 'The balance is too low, or there is no profile' },
  },
  async ({ context, user, body }) => ({ coins: await buyItem(context, user.id, body) }),
);

export const unlockRoutes = [listShopItemsRoute, unlockItemRoute];
