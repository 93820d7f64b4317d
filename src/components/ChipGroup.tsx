import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Wraps onto more lines, inside a card or sheet. By default it scrolls to the screen's edges. */
  isWrapping?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  isWrapping = false,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, isWrapping && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );

  return isWrapping ? chips : <ChipScrollView>{chips}</ChipScrollView>;
}

/** Scrolls a row of chips to the screen's edges. */
export function ChipScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button. Without it, the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableSurface
      isFlat
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollContent: { paddingHorizontal: SPACING.screen },
  row: { flexDirection: 'row', columnGap: SPACING.small },
  wrapping: { flexWrap: 'wrap' },
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.tight / 2,
  },
  chip: {
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.small,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
