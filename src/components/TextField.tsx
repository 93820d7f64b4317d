import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_FONT_SCALES } from '@/theme/fontScale';
import { createStylesHook, useTheme } from '@/theme/theme';
import { FONTS, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame or label of its own. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.bareInput, style]}
    />
  );
}

export interface TextFieldProps extends BareTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder explains the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <Column gap="tight">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" style={styles.caption}>
          {label}
        </AppText>
      )}
      <Row
        gap="small"
        style={[styles.frame, isFocused && styles.focused, errorMessage ? styles.invalid : null]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <BareTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {footnote ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'red' : 'textMuted'}
          style={styles.caption}
        >
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  bareInput: {
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The frame or the caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  frame: {
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.tight,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tints.red.foreground },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingRight: SPACING.small },
  multiline: { paddingVertical: 13, lineHeight: 22, textAlignVertical: 'top' },
  caption: { marginHorizontal: SPACING.tight },
}));
