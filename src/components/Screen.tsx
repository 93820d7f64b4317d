import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { FixedBar } from './FixedBar';
import { Presence } from './Presence';
import { ToastOutlet } from './ToastOutlet';

/** Room under the caret for the rest of its field, and for the field's hint or error. */
const CARET_CLEARANCE = 48;

interface ScreenProps {
  header?: ReactNode;
  /** The primary action, which stays above the keyboard. */
  footer?: ReactNode;
  /** A `DockedPanel`, which reaches the screen's edges and pads the bottom inset itself. */
  panel?: ReactNode;
  children: ReactNode;
}

/** A screen whose child does its own scrolling, such as a list with `LIST_CONTENT_STYLE`. */
export function Screen({ header, footer, panel, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding is not added twice.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header && <FixedBar style={styles.header}>{header}</FixedBar>}
      <View style={styles.body}>{children}</View>
      <ToastOutlet />
      {footer && <FixedBar style={styles.footer}>{footer}</FixedBar>}
      {!panel && <View style={{ height: bottomInset }} />}
      <Presence>{panel}</Presence>
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** A new value shows `children` afresh, from the top. */
  contentKey?: string | number;
}

/** A screen whose children are a scrolling column. */
export function ScrollScreen({
  contentKey,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();

  return (
    <Screen {...screenProps}>
      <ScrollView
        key={contentKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** A `ScrollScreen` with text fields. It scrolls the caret clear of the keyboard and the footer. */
export function FormScreen({ header, footer, children }: Omit<ScreenProps, 'panel'>): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <FixedBar style={styles.header}>{header}</FixedBar>
      <View style={styles.body}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      </View>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ToastOutlet />
        <FixedBar style={styles.footer}>{footer}</FixedBar>
      </KeyboardStickyView>
    </View>
  );
}

export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.tight,
  paddingBottom: SPACING.large,
} as const;

const useStyles = createStylesHook(({ colors }) => ({
  // A panel that slides out is clipped at the screen's edge.
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: {
    gap: SPACING.sibling,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sibling,
    paddingBottom: SPACING.sibling,
  },
  body: { flex: 1 },
  scrollContent: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.section },
  footer: {
    flexShrink: 1,
    gap: SPACING.sibling,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sibling,
    paddingBottom: SPACING.section,
    backgroundColor: colors.background,
  },
}));
