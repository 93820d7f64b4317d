import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SenseOptions } from '@/components/SenseText';
import { FONTS } from '@/theme/tokens';

import { type LookupState, useSenseSuggestions } from './useSenseSuggestions';
import type { WordValues } from './useWordForm';

const LOOKUP_HINTS: Record<LookupState, string> = {
  idle: 'We’ll look up the definition as you type.',
  loading: 'Looking it up…',
  unavailable: 'We can’t look it up now. Save it, and we’ll try later.',
  unknown: 'It isn’t in our dictionary. Write your own definition.',
  found: 'Found in our dictionary.',
};

interface WordFieldsProps {
  fields: UseFormReturn<WordValues>;
  isEditing: boolean;
}

export function WordFields({ fields, isEditing }: WordFieldsProps): ReactElement {
  const { control, setFocus } = fields;
  const { lookupState, senses, selectedIndex, selectSense } = useSenseSuggestions(
    fields,
    !isEditing,
  );
  const hasChoice = senses.some((_, index) => index !== selectedIndex);

  return (
    <>
      <FormTextField
        control={control}
        name="term"
        label="Word or phrase"
        placeholder="For example, push back"
        hint={isEditing ? undefined : LOOKUP_HINTS[lookupState]}
        autoFocus={!isEditing}
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('definition')}
      />
      {hasChoice && (
        <Card variant="tile">
          <AppText variant="overline" color="textMuted">
            Which meaning?
          </AppText>
          <SenseOptions
            senses={senses.map(({ definition }) => ({ definition, example: '' }))}
            selectedIndex={selectedIndex}
            onSelect={selectSense}
          />
        </Card>
      )}
      <FormTextField
        control={control}
        name="definition"
        label="Definition"
        placeholder="What it means"
        multiline
        style={styles.textArea}
      />
      <FormTextField
        control={control}
        name="example"
        label="Example (optional)"
        placeholder="A sentence that you might say"
        multiline
        style={[styles.textArea, styles.example]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textArea: { minHeight: 92, maxHeight: 180 },
  example: { fontFamily: FONTS.serif },
});
