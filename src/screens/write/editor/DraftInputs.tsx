import { DRAFT_LIMITS } from '@offcuff/domain';
import { type ReactElement, useRef, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { BareTextInput } from '@/components/TextField';
import type { DraftFields } from '@/stores/draftStore';
import { MAX_FONT_SCALES } from '@/theme/fontScale';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { useEditorDensity } from './useEditorDensity';

const LINE_BREAKS = /[\r\n]+/g;
const MAX_TITLE_LINE_COUNT = 3;

interface DraftInputsProps {
  control: Control<DraftFields>;
  isEditable: boolean;
  onFocus(): void;
  onBlur(): void;
}

export function DraftInputs({
  control,
  isEditable,
  onFocus,
  onBlur,
}: DraftInputsProps): ReactElement {
  const bodyInputRef = useRef<TextInput>(null);
  const [isBodyFocused, setIsBodyFocused] = useState(false);
  const isTitleHidden = useEditorDensity() === 'minimal' && isBodyFocused;

  return (
    <Card style={styles.card}>
      <View style={isTitleHidden && styles.hidden}>
        <Controller
          control={control}
          name="title"
          render={({ field }) => (
            <BareTextInput
              multiline
              aria-label="Title"
              placeholder="Title"
              value={field.value}
              maxLength={DRAFT_LIMITS.maxTitleLength}
              readOnly={!isEditable}
              maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={(text) => field.onChange(text.replace(LINE_BREAKS, ' '))}
              onFocus={onFocus}
              onBlur={onBlur}
              onSubmitEditing={() => bodyInputRef.current?.focus()}
              style={styles.title}
            />
          )}
        />
        <Divider />
      </View>
      <Controller
        control={control}
        name="body"
        render={({ field }) => (
          <BareTextInput
            ref={bodyInputRef}
            multiline
            aria-label="Your text"
            placeholder="Write as you normally would, or paste something you’ve written."
            value={field.value}
            readOnly={!isEditable}
            onChangeText={field.onChange}
            onFocus={() => {
              setIsBodyFocused(true);
              onFocus();
            }}
            onBlur={() => {
              setIsBodyFocused(false);
              onBlur();
            }}
            style={styles.body}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingTop: SPACING.small, paddingBottom: SPACING.tight },
  hidden: { display: 'none' },
  title: {
    ...TYPOGRAPHY.heading,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_TITLE_LINE_COUNT * TYPOGRAPHY.heading.lineHeight + 2 * SPACING.sibling,
    paddingVertical: SPACING.sibling,
  },
  body: {
    ...TYPOGRAPHY.prose,
    flex: 1,
    paddingVertical: SPACING.sibling,
    textAlignVertical: 'top',
  },
});
