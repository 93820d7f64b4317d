import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';

import { fetchShopItems, SHOP_QUERY_KEY, type ShopItem } from '@/api/shop';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeading } from '@/components/SectionHeading';
import { UnlockSheet } from '@/components/UnlockSheet';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { ShopItemCard, ShopItemPicture } from './ShopItemCard';

const SKELETON_HEIGHTS = [112, 112, 112];
const SECTIONS = [
  { itemType: 'persona', title: 'Speaking partners' },
  { itemType: 'gamePack', title: 'Game packs' },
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
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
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
      {selectedItem && (
        <UnlockSheet
          item={selectedItem}
          leading={<ShopItemPicture item={selectedItem} />}
          onUnlocked={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
