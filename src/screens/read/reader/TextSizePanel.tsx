import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { DockedPanel } from '@/components/DockedPanel';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { useUserScope } from '@/hooks/useUserScope';
import { TEXT_SIZES, type TextSize } from '@/stores/readingStore';
import { createStylesHook } from '@/theme/theme';
import { RADII, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { PanelHeading } from './PanelHeading';
import { TEXT_SCALES, useTextSize } from './textSize';

const LABELS: Record<TextSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extraLarge: 'Largest',
};
/** The four options share one row at any system text size. */
const MAX_OPTION_FONT_SCALE = 1.2;

export function TextSizePanel({ onClose }: { onClose(): void }): ReactElement {
  return (
    <DockedPanel onDismiss={onClose}>
      <PanelHeading title="Text size" onClose={onClose} />
      <Row role="radiogroup" aria-label="Text size" gap="small">
        {TEXT_SIZES.map((textSize) => (
          <TextSizeOption key={textSize} textSize={textSize} />
        ))}
      </Row>
    </DockedPanel>
  );
}

function TextSizeOption({ textSize }: { textSize: TextSize }): ReactElement {
  const styles = useStyles();
  const { reading } = useUserScope();
  const isSelected = useTextSize() === textSize;

  return (
    <PressableSurface
      isFlat
      role="radio"
      aria-label={LABELS[textSize]}
      aria-checked={isSelected}
      onPress={() => reading.setTextSize(textSize)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText
        variant="prose"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
        style={{ fontSize: TYPOGRAPHY.prose.fontSize * TEXT_SCALES[textSize] }}
      >
        Aa
      </AppText>
      <AppText
        variant="badge"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
      >
        {LABELS[textSize]}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sibling,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
