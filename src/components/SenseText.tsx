import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/wording/capitalizeText';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Column } from './Stack';

interface Sense {
  definition: string;
  example: string;
}

export function SenseText({ definition, example }: Sense): ReactElement {
  return (
    <Column gap="tight">
      <AppText style={styles.definition}>{capitalizeText(definition)}</AppText>
      {example !== '' && (
        <AppText variant="prose" color="textSecondary" numberOfLines={3} style={styles.example}>
          {`“${example}”`}
        </AppText>
      )}
    </Column>
  );
}

interface SenseOptionsProps {
  senses: Sense[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Lets the learner choose the sense that Add saves. */
export function SenseOptions({ senses, selectedIndex, onSelect }: SenseOptionsProps): ReactElement {
  return (
    <Column gap="none" role="radiogroup" aria-label="Meaning to save">
      {senses.map((sense, index) => (
        <PressableSurface
          key={index}
          isFlat
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.option}
        >
          <Icon
            name={index === selectedIndex ? 'radio-button-on' : 'radio-button-off'}
            color={index === selectedIndex ? 'text' : 'textMuted'}
          />
          <Column isFlexible>
            <SenseText {...sense} />
          </Column>
        </PressableSurface>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  definition: { fontSize: 16, lineHeight: 23 },
  example: { fontSize: 15, lineHeight: 23 },
  option: {
    flexDirection: 'row',
    gap: SPACING.sibling,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sibling,
  },
});
