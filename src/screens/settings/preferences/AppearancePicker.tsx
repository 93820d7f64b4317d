import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/Notice';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { useUserScope } from '@/hooks/useUserScope';
import { APPEARANCES } from '@/platform/services';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/wording/capitalizeText';

export function AppearancePicker(): ReactElement {
  const styles = useStyles();
  const { store, saveAppearance } = useUserScope().appearance;
  const selectedAppearance = useStore(store);
  const { mutate, error } = useMutation({ mutationFn: saveAppearance });

  return (
    <>
      <Row role="radiogroup" aria-label="Appearance" gap="small" isWrapping>
        {APPEARANCES.map((appearance) => {
          const isSelected = appearance === selectedAppearance;
          return (
            <PressableSurface
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              onPress={() => mutate(appearance)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="button" color={isSelected ? 'onPrimary' : 'text'}>
                {capitalizeText(appearance)}
              </AppText>
            </PressableSurface>
          );
        })}
      </Row>
      {error && <ErrorNotice error={error} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.tile,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
