import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ChipScrollView } from '@/components/ChipGroup';
import { FixedBar } from '@/components/FixedBar';
import { Presence } from '@/components/Presence';
import { PressableSurface } from '@/components/PressableSurface';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { PhraseSheet } from './PhraseSheet';
import { useEditorDensity } from './useEditorDensity';
import { usePhraseSuggestions } from './usePhraseSuggestions';

/** Offers phrases from the learner's wordbook, and ticks each one that the draft uses. */
export function PhraseBar({ draftId }: { draftId: string }): ReactElement | null {
  const suggestions = usePhraseSuggestions(draftId);
  const density = useEditorDensity();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { phrases } = suggestions;
  if (phrases.length === 0 || density === 'minimal') {
    return null;
  }
  const spokenTerms = phrases.map(({ term, isUsed }) => (isUsed ? `${term}, used` : term));

  return (
    <FixedBar style={styles.bar}>
      <ChipScrollView>
        <PressableSurface
          isFlat
          aria-label={`Try to use: ${spokenTerms.join('; ')}`}
          accessibilityHint="Shows what they mean"
          onPress={() => setIsSheetOpen(true)}
          style={styles.row}
        >
          <AppText variant="caption" color="textSecondary">
            Try to use
          </AppText>
          {phrases.map(({ id, term, isUsed }) => (
            <Badge
              key={id}
              label={term}
              tint={isUsed ? 'green' : 'blue'}
              icon={isUsed ? 'checkmark' : undefined}
            />
          ))}
        </PressableSurface>
      </ChipScrollView>
      <Presence>
        {isSheetOpen && <PhraseSheet {...suggestions} onClose={() => setIsSheetOpen(false)} />}
      </Presence>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than its badges, and supplies the spacing itself.
  bar: { marginVertical: -SPACING.small },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
  },
});
