import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { DockedPanel } from '@/components/DockedPanel';
import { useUserScope } from '@/hooks/useUserScope';
import { TEXT_SIZES, type TextSize } from '@/stores/readingStore';

import { PanelHeading } from './PanelHeading';
import { useTextSize } from './textSize';

const LABELS: Record<TextSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extraLarge: 'Largest',
};
const OPTIONS = TEXT_SIZES.map((value) => ({ value, label: LABELS[value] }));

export function TextSizePanel({ onClose }: { onClose(): void }): ReactElement {
  const { reading } = useUserScope();
  return (
    <DockedPanel onDismiss={onClose}>
      <PanelHeading title="Text size" onClose={onClose} />
      <ChipGroup
        label="Text size"
        isWrapping
        options={OPTIONS}
        selectedValue={useTextSize()}
        onSelect={reading.setTextSize}
      />
    </DockedPanel>
  );
}
