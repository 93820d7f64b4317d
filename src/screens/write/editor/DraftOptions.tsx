import { DRAFT_TYPES, type DraftType } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { WritingPrompt } from '@/api/writing';
import { ChipGroup } from '@/components/ChipGroup';
import { FixedBar } from '@/components/FixedBar';
import { Presence } from '@/components/Presence';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { DraftFields } from '@/stores/draftStore';
import { SPACING } from '@/theme/tokens';

import { DRAFT_TYPE_LABELS } from '../labels';
import { PromptCard } from './PromptCard';
import { PromptSheet } from './PromptSheet';
import { useEditorDensity } from './useEditorDensity';

const TYPE_OPTIONS = DRAFT_TYPES.map((value) => ({ value, label: DRAFT_TYPE_LABELS[value] }));
const PROMPT_LINE_COUNTS = { tallWindow: 4, shortWindow: 2 };

/** The draft's type, prompt and audience. They make way for the text while the keyboard is open. */
export function DraftOptions({ form }: { form: UseFormReturn<DraftFields> }): ReactElement {
  const { control, setValue } = form;
  const [type, prompt, audience] = useWatch({ control, name: ['type', 'prompt', 'audience'] });
  const density = useEditorDensity();
  const promptLineCount = PROMPT_LINE_COUNTS[useIsShortWindow() ? 'shortWindow' : 'tallWindow'];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(nextType: DraftType): void {
    setValue('type', nextType);
    if (nextType !== 'email') {
      setValue('audience', null);
    }
  }

  function selectPrompt(nextPrompt: WritingPrompt): void {
    setValue('prompt', nextPrompt.text);
    setValue('audience', nextPrompt.audience);
  }

  return (
    <>
      {density !== 'minimal' && (
        <FixedBar style={styles.options}>
          {density === 'full' && (
            <ChipGroup
              label="Type"
              options={TYPE_OPTIONS}
              selectedValue={type}
              onSelect={selectType}
            />
          )}
          <PromptCard
            type={type}
            prompt={prompt}
            audience={audience}
            maxLineCount={density === 'full' ? promptLineCount : 1}
            onEdit={() => setIsSheetOpen(true)}
            onSelectPrompt={selectPrompt}
          />
        </FixedBar>
      )}
      <Presence>
        {isSheetOpen && (
          <PromptSheet
            control={control}
            hasAudience={type === 'email'}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </Presence>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sibling },
});
