import type { ReactElement } from 'react';

import { createStylesHook } from '@/theme/theme';

import { PressableCard } from './Card';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionCardProps extends Omit<RowContentProps, 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({
  role,
  isSelected,
  onPress,
  ...rowProps
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const indicator = isSelected ? (
    <Icon name={INDICATOR_ICONS[role].selected} size={24} color="primary" />
  ) : (
    <Icon name={INDICATOR_ICONS[role].unselected} size={24} color="textMuted" />
  );

  return (
    <PressableCard
      variant="tile"
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={isSelected && styles.selected}
    >
      <RowContent {...rowProps} trailing={indicator} />
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
