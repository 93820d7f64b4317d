import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { FONTS, MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { splitAtEmphases } from './splitAtEmphases';

interface TipRowProps {
  label?: string;
  text: string;
  /** The parts of `text` to set in bold. */
  emphases: string[];
  /** A plain `IconButton`. */
  children?: ReactNode;
}

export function TipRow({ label, text, emphases, children }: TipRowProps): ReactElement {
  return (
    <Row gap="none" style={styles.row}>
      <Column gap="none" isFlexible>
        {label && (
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        )}
        <AppText>
          {splitAtEmphases(text, emphases).map((segment, index) =>
            segment.isEmphasized ? (
              <Text key={index} style={styles.emphasis}>
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </AppText>
      </Column>
      {children && <View style={styles.action}>{children}</View>}
    </Row>
  );
}

interface StressTipRowProps {
  label: string;
  stress: { word: string; display: string };
  isDisabled?: boolean;
  onListen(word: string): void;
}

export function StressTipRow({
  label,
  stress,
  isDisabled,
  onListen,
}: StressTipRowProps): ReactElement {
  const { word, display } = stress;

  return (
    <TipRow label={label} text={display} emphases={/[A-Z]+/.exec(display) ?? []}>
      <IconButton
        variant="plain"
        icon="volume-high-outline"
        label={`Listen to ${word}`}
        isDisabled={isDisabled}
        onPress={() => onListen(word)}
      />
    </TipRow>
  );
}

const styles = StyleSheet.create({
  // Rows with and without a button are equally high.
  row: { minHeight: MIN_TOUCH_SIZE },
  // Aligns the icon, rather than its touch target, with the card's edge.
  action: { marginRight: -SPACING.sibling },
  emphasis: { fontFamily: FONTS.bold },
});
