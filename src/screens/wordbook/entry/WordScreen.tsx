import { countWords, PRONUNCIATION_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useErrorToast, useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import { useWord } from '@/hooks/useWords';
import type { ScreenProps } from '@/navigation/routes';
import type { WordEntry } from '@/stores/wordEntry';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { MeaningCard } from './MeaningCard';
import { ProgressCard } from './ProgressCard';
import { SourceCard } from './SourceCard';

export function WordScreen({ navigation, route }: ScreenProps<'Word'>): ReactElement {
  const { words } = useUserScope();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const deletion = useMutation({
    mutationFn: ({ id }: WordEntry) => words.deleteWord(id),
    onSuccess(undoDeletion) {
      const restoreWord = (): void => void undoDeletion().catch(showErrorToast);
      showToast({ message: 'Word deleted', action: { label: 'Undo', onPress: restoreWord } });
    },
  });
  // A deleted entry stays in view while the screen slides away.
  const entry = useWord(route.params.wordId) ?? deletion.variables;

  if (!entry) {
    return (
      <ScrollScreen header={<ScreenHeader />}>
        <EmptyState
          {...PRACTICE_ICONS.review}
          title="This word isn’t here any more"
          message="It was deleted or renamed, maybe on another device."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const header = (
    <ScreenHeader>
      <Column isFlexible />
      <IconButton
        icon="trash-outline"
        label="Delete"
        isDisabled={deletion.isPending || deletion.isSuccess}
        onPress={() => deletion.mutate(entry, { onSuccess: () => navigation.goBack() })}
      />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('WordForm', { wordId: entry.id })}
      />
    </ScreenHeader>
  );
  const footer = (
    <>
      {deletion.isError && <ErrorNotice error={deletion.error} />}
      <Button
        label="Say it"
        icon="mic-outline"
        onPress={() => navigation.navigate('PronunciationDrill', { text: getDrillText(entry) })}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <MeaningCard entry={entry} />
      <ProgressCard entry={entry} />
      <SourceCard entry={entry} />
    </ScrollScreen>
  );
}

/** Returns the example if it fits a drill, or else the term. */
function getDrillText({ term, example }: WordEntry): string {
  const { maxWordCount, maxTextLength } = PRONUNCIATION_LIMITS;
  const wordCount = countWords(example);
  return wordCount > 0 && wordCount <= maxWordCount && example.length <= maxTextLength
    ? example
    : term;
}
