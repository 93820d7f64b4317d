import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useIsExiting } from './Presence';
import { Column, Row } from './Stack';
import { SuccessMark } from './SuccessMark';

const VISIBLE_MILLISECONDS = 1200;

interface UnlockSuccessProps {
  title: string;
  picture: ReactNode;
  onFinished(): void;
}

/** Closes a ring around the unlocked item, and then calls `onFinished` unless it was dismissed. */
export function UnlockSuccess({ title, picture, onFinished }: UnlockSuccessProps): ReactElement {
  const isExiting = useIsExiting();
  const finishAnimation = useEffectEvent(onFinished);

  useEffect(() => {
    if (isExiting) {
      return;
    }
    const timeoutId = setTimeout(() => finishAnimation(), VISIBLE_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return (
    <Row gap="card" style={styles.container}>
      <SuccessMark>{picture}</SuccessMark>
      <Column gap="none" isFlexible>
        <AppText variant="heading">{title}</AppText>
        <AppText color="textSecondary">Ready when you are.</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.section },
});
