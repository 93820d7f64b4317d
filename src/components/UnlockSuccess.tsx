import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useIsExiting } from './Presence';
import { Column } from './Stack';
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
    <Column gap="section" style={styles.container}>
      <SuccessMark>{picture}</SuccessMark>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.large },
});
