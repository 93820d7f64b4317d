import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';

import { fetchShopItems, SHOP_QUERY_KEY, type ShopItem } from '@/api/shop';
import { Card } from '@/components/Card';
import { Presence } from '@/components/Presence';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonRow, SkeletonText } from '@/components/Skeleton';
import { UnlockSheet } from '@/components/UnlockSheet';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { PICTURE_SIZE, ShopItemCard, ShopItemPicture } from './ShopItemCard';

const SKELETON = (
  <Skeleton count={3}>
    <Card variant="tile">
      <SkeletonRow iconSize={PICTURE_SIZE} />
      <SkeletonText variant="display" width="30%" />
    </Card>
  </Skeleton>
);
/** Game packs cost less, so a new learner first sees what the welcome coins can buy. */
const SECTIONS = [
  { itemType: 'gamePack', title: 'Game packs' },
  { itemType: 'persona', title: 'Speaking partners' },
] as const;

export function ShopCatalog(): ReactElement {
  const { api } = useUserScope();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...SHOP_QUERY_KEY, 'items'],
    queryFn: () => fetchShopItems(api),
  });
  const [selectedItem, setSelectedItem] = useState<ShopItem | null>(null);
  const closeSheet = (): void => setSelectedItem(null);

  return (
    <>
      <QueryContent query={query} skeleton={SKELETON}>
        {(items) =>
          SECTIONS.map(({ itemType, title }) => (
            <Fragment key={itemType}>
              <SectionHeading title={title} />
              {items
                .filter((item) => item.itemType === itemType)
                .map((item) => (
                  <ShopItemCard
                    key={item.itemId}
                    item={item}
                    onUnlock={() => setSelectedItem(item)}
                  />
                ))}
            </Fragment>
          ))
        }
      </QueryContent>
      <Presence>
        {selectedItem && (
          <UnlockSheet
            item={selectedItem}
            leading={<ShopItemPicture item={selectedItem} />}
            onUnlocked={closeSheet}
            onClose={closeSheet}
          />
        )}
      </Presence>
    </>
  );
}
