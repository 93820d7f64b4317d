import type { Audience, DraftType } from '@offcuff/domain';
import type { ReactElement } from 'react';

import type { WritingPrompt } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { formatAudience } from '../labels';
import { useWritingPrompts } from '../useWritingPrompts';

interface PromptCardProps {
  type: DraftType;
  prompt: string | null;
  audience: Audience | null;
  maxLineCount: number;
  onEdit(): void;
  onSelectPrompt(prompt: WritingPrompt): void;
}

export function PromptCard({
  type,
  prompt,
  audience,
  maxLineCount,
  onEdit,
  onSelectPrompt,
}: PromptCardProps): ReactElement {
  const styles = useStyles();
  const { data: prompts = [] } = useWritingPrompts();
  const typePrompts = prompts.filter((candidate) => candidate.type === type);
  const currentIndex = typePrompts.findIndex(({ text }) => text === prompt);
  const nextPrompt = typePrompts[(currentIndex + 1) % typePrompts.length];
  // A suggestion must not replace a prompt that the learner typed.
  const isOwnPrompt = prompt !== null && !prompts.some(({ text }) => text === prompt);

  return (
    <Row gap="none" style={styles.card}>
      <PressableSurface isFlat onPress={() => onEdit()} style={styles.text}>
        <AppText variant="overline" color="blue">
          {formatAudience(audience, prompt ? 'Your task' : 'Optional')}
        </AppText>
        <AppText color={prompt ? 'text' : 'textSecondary'} numberOfLines={maxLineCount}>
          {prompt ?? (type === 'email' && !audience ? 'Add a prompt or a reader' : 'Add a prompt')}
        </AppText>
      </PressableSurface>
      {nextPrompt && !isOwnPrompt ? (
        <IconButton
          variant="plain"
          icon="shuffle"
          label="Suggest a prompt"
          onPress={() => onSelectPrompt(nextPrompt)}
        />
      ) : (
        <IconButton
          variant="plain"
          icon="create-outline"
          label="Edit the prompt"
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  card: {
    paddingRight: SPACING.tight,
    borderRadius: RADII.input,
    backgroundColor: tints.blue.background,
  },
  text: { flex: 1, paddingVertical: 12, paddingLeft: SPACING.section },
}));
