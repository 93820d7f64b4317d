import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ConnectionError } from '@/api/errors';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import type { DraftFields } from '@/stores/draftStore';
import { SPACING } from '@/theme/tokens';

import { useCheckDraft } from '../useFeedback';
import { CheckBar } from './CheckBar';
import { DraftInputs } from './DraftInputs';
import { DraftOptions } from './DraftOptions';
import { HideKeyboardButton } from './HideKeyboardButton';
import { PhraseBar } from './PhraseBar';
import { SaveFailureGuard, SaveIndicator } from './saveStateViews';
import { type OpenedDraft, useDraftForm } from './useDraftForm';

/** Subscribes to no field, so that a keystroke re-renders only its input and the counter. */
export function DraftEditor({ draft }: { draft: OpenedDraft }): ReactElement {
  const navigation = useNavigation();
  const { form, saver } = useDraftForm(draft);
  const { mutate: checkDraft, isPending, error, reset: clearError } = useCheckDraft(draft.id);
  useOnReconnect(() => error instanceof ConnectionError && clearError());

  async function saveAndCheck(fields: DraftFields): Promise<void> {
    Keyboard.dismiss();
    if (await saver.flushSave()) {
      checkDraft(fields, { onSuccess: openFeedback });
    }
  }

  function openFeedback(): void {
    navigation.dispatch(StackActions.replace('Feedback', { draftId: draft.id }));
  }

  function submitForm(): void {
    void form.handleSubmit(saveAndCheck)();
  }

  const header = (
    <ScreenHeader title={draft.version === null ? 'New draft' : 'Edit draft'}>
      <SaveIndicator saver={saver} />
      <HideKeyboardButton />
    </ScreenHeader>
  );
  const footer = (
    <>
      <SaveFailureGuard saver={saver} />
      {error instanceof ConnectionError ? (
        <OfflineNotice message="Your draft is saved. Check it when you’re back online." />
      ) : (
        error && <ErrorNotice error={error} onRetry={submitForm} />
      )}
      <CheckBar control={form.control} isChecking={isPending} onCheck={submitForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Column isFlexible style={styles.content}>
        <DraftOptions form={form} />
        <DraftInputs
          control={form.control}
          isEditable={!isPending}
          onFocus={() => error && clearError()}
          onBlur={() => void saver.flushSave()}
        />
        <PhraseBar draftId={draft.id} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
});
