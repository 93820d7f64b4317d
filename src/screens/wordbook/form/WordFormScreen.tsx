import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorNotice, Notice } from '@/components/Notice';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/hooks/useToast';
import { useWord } from '@/hooks/useWords';
import type { ScreenProps } from '@/navigation/routes';

import { useWordForm } from './useWordForm';
import { WordFields } from './WordFields';

export function WordFormScreen({ navigation, route }: ScreenProps<'WordForm'>): ReactElement {
  const { wordId = '', term } = route.params;
  const showToast = useToast();
  // An entry that another device deletes meanwhile is added again, so that the typed text is kept.
  const entry = useWord(wordId);
  const [isEditing] = useState(entry !== undefined);
  const { fields, submitForm, isSubmitting, submitError, savedId, duplicateId } = useWordForm(
    entry,
    term,
  );
  const { isDirty } = useFormState({ control: fields.control });

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (savedId && isEditing) {
      navigation.popTo('Word', { wordId: savedId });
    } else if (savedId) {
      showToast({ message: 'Added to your wordbook' });
      navigation.goBack();
    }
  }, [isEditing, navigation, savedId, showToast]);

  const footer = (
    <>
      {submitError && <ErrorNotice error={submitError} />}
      {duplicateId && (
        <Notice
          tint="gold"
          icon="bookmark-outline"
          message="Already in wordbook"
          action={{
            label: 'Open',
            onPress: () => navigation.push('Word', { wordId: duplicateId }),
          }}
        />
      )}
      <Button label={isEditing ? 'Save' : 'Add'} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <FormScreen
      header={<ScreenHeader title={isEditing ? 'Edit word' : 'New word'} leadingAction="close" />}
      footer={footer}
    >
      <WordFields fields={fields} isEditing={isEditing} />
      <DiscardGuard
        isActive={isDirty && !savedId}
        title={isEditing ? 'Discard your changes?' : 'Discard this word?'}
      />
    </FormScreen>
  );
}
