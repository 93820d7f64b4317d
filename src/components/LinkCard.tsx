import type { ReactElement } from 'react';

import { PressableCard } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

/** A one-row card that opens something. It ends in a chevron unless `trailing` is given. */
export function LinkCard({
  onPress,
  trailing,
  ...rowProps
}: RowContentProps & { onPress(): void }): ReactElement {
  return (
    <PressableCard variant="tile" onPress={() => onPress()}>
      <RowContent {...rowProps} trailing={trailing ?? <Icon name="chevron-forward" size={18} />} />
    </PressableCard>
  );
}
