import { READING_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormTextField } from '@/components/FormTextField';
import { ErrorNotice, Notice } from '@/components/Notice';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { FONTS } from '@/theme/tokens';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { usePasteForm } from './usePasteForm';

/** The field scrolls inside this share of the window, which keeps its counter in view. */
const BODY_HEIGHT_RATIO = 0.36;

export function PasteTextScreen({ navigation }: ScreenProps<'PasteText'>): ReactElement {
  const form = usePasteForm((articleId) => navigation.replace('Reader', { articleId }));
  const height = useWindowDimensions().height * BODY_HEIGHT_RATIO;

  const header = (
    <ScreenHeader title="New text" leadingAction="close">
      <Button
        isCompact
        variant="secondary"
        icon="clipboard-outline"
        label="Paste"
        accessibilityLabel="Paste what you copied"
        onPress={form.pasteCopiedText}
      />
    </ScreenHeader>
  );
  const footer = (
    <>
      {form.submitError && <ErrorNotice error={form.submitError} />}
      <Button label="Start reading" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <FormTextField
        control={form.control}
        name="body"
        label="Text"
        placeholder="Paste a report, a paper or a long email"
        hint={`${formatNumber(form.wordCount)} of ${formatCount(READING_LIMITS.maxPastedWordCount, 'word')}`}
        multiline
        autoCorrect={false}
        style={[styles.body, { height }]}
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title (optional)"
        placeholder="We’ll use the first line"
        maxLength={READING_LIMITS.maxTitleLength}
        returnKeyType="done"
      />
      <Notice
        tint="blue"
        icon="lock-closed-outline"
        title="Private"
        message="Only you can see it, and you can delete it any time."
      />
      <DiscardGuard isActive={form.wordCount > 0} title="Discard this text?" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { fontFamily: FONTS.serif, lineHeight: 25 },
});
