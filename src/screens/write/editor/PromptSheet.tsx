import { AUDIENCES, DRAFT_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { DraftFields } from '@/stores/draftStore';

import { AUDIENCE_LABELS } from '../labels';

const AUDIENCE_OPTIONS = [
  { value: null, label: 'Not set' },
  ...AUDIENCES.map((value) => ({ value, label: AUDIENCE_LABELS[value] })),
];

interface PromptSheetProps {
  control: Control<DraftFields>;
  hasAudience: boolean;
  onClose(): void;
}

export function PromptSheet({ control, hasAudience, onClose }: PromptSheetProps): ReactElement {
  return (
    <Sheet title="Your task" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Controller
        control={control}
        name="prompt"
        render={({ field }) => (
          <TextField
            multiline
            label="Prompt"
            placeholder="What should your text achieve?"
            maxLength={DRAFT_LIMITS.maxPromptLength}
            value={field.value ?? ''}
            onChangeText={(text) => field.onChange(text || null)}
            style={styles.promptInput}
          />
        )}
      />
      {hasAudience && (
        <>
          <SectionHeading title="Who will read it?" />
          <Controller
            control={control}
            name="audience"
            render={({ field }) => (
              <ChipGroup
                isWrapping
                label="Audience"
                options={AUDIENCE_OPTIONS}
                selectedValue={field.value}
                onSelect={field.onChange}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  promptInput: { minHeight: 96 },
});
