import { DRAFT_TYPES, type DraftType } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { Presence } from '@/components/Presence';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { DraftFields } from '@/stores/draftStore';
import { createStylesHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { DRAFT_TYPE_LABELS, formatAudience } from '../labels';
import { useWritingPrompts } from '../useWritingPrompts';
import { PromptSheet } from './PromptSheet';

const TYPE_OPTIONS = DRAFT_TYPES.map((value) => ({ value, label: DRAFT_TYPE_LABELS[value] }));
const PROMPT_LINE_COUNTS = { tallWindow: 4, shortWindow: 2 };

/** The draft's type, prompt and audience. They shrink while the keyboard is open. */
export function DraftOptions({ form }: { form: UseFormReturn<DraftFields> }): ReactElement {
  const styles = useStyles();
  const { control, setValue } = form;
  const [type, prompt, audience] = useWatch({ control, name: ['type', 'prompt', 'audience'] });
  const { data: prompts = [] } = useWritingPrompts();
  const typePrompts = prompts.filter((candidate) => candidate.type === type);
  // A suggestion must not replace a prompt that the learner typed.
  const isOwnPrompt = prompt !== null && !prompts.some(({ text }) => text === prompt);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const promptLineCount = PROMPT_LINE_COUNTS[useIsShortWindow() ? 'shortWindow' : 'tallWindow'];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType(nextType: DraftType): void {
    setValue('type', nextType);
    if (nextType !== 'email') {
      setValue('audience', null);
    }
  }

  function selectNextPrompt(): void {
    const currentIndex = typePrompts.findIndex(({ text }) => text === prompt);
    const nextPrompt = typePrompts[(currentIndex + 1) % typePrompts.length];
    setValue('prompt', nextPrompt?.text ?? null);
    setValue('audience', nextPrompt?.audience ?? null);
  }

  return (
    <>
      {!isKeyboardVisible && (
        <ChipGroup label="Type" options={TYPE_OPTIONS} selectedValue={type} onSelect={selectType} />
      )}
      <Row gap="none" style={styles.promptCard}>
        <PressableSurface isFlat onPress={() => setIsSheetOpen(true)} style={styles.promptText}>
          <AppText variant="overline" color="blue">
            {formatAudience(audience, prompt ? 'Your task' : 'Optional')}
          </AppText>
          <AppText
            color={prompt ? 'text' : 'textSecondary'}
            numberOfLines={isKeyboardVisible ? 1 : promptLineCount}
          >
            {prompt ?? (type === 'email' ? 'Add a prompt or a reader' : 'Add a prompt')}
          </AppText>
        </PressableSurface>
        {isOwnPrompt && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label="Edit the prompt"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {!isOwnPrompt && typePrompts.length > 0 && (
          <IconButton
            variant="plain"
            icon="shuffle"
            label="Suggest a prompt"
            onPress={selectNextPrompt}
          />
        )}
      </Row>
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

const useStyles = createStylesHook(({ tints }) => ({
  promptCard: {
    paddingRight: SPACING.tight,
    borderRadius: RADII.input,
    backgroundColor: tints.blue.background,
  },
  promptText: { flex: 1, paddingVertical: 12, paddingLeft: SPACING.section },
}));
