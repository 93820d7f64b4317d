import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** A larger title would not fit beside two buttons on a narrow screen. */
const MAX_TAB_TITLE_FONT_SCALE = 1.2;

interface HeaderProps {
  title?: string;
  /** Trailing badges and buttons. */
  children?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** `close` is for a flow that is left rather than stepped back through. */
  leadingAction?: 'back' | 'close';
}

/** The header of a pushed screen. With no `title`, `children` fill the row. */
export function ScreenHeader({
  title,
  leadingAction = 'back',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isBack = leadingAction === 'back';

  return (
    <Row>
      <IconButton
        icon={isBack ? 'chevron-back' : 'close'}
        label={isBack ? 'Back' : 'Close'}
        onPress={navigation.goBack}
      />
      {title !== undefined && (
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

/** The header of a tab's root screen. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row gap="small" style={styles.tabHeader}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TAB_TITLE_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 2 },
  tabHeader: { minHeight: MIN_TOUCH_SIZE },
  tabTitle: { flex: 1 },
});
