import { countWords, DRAFT_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import type { DraftFields } from '@/stores/draftStore';
import { FONTS } from '@/theme/tokens';
import { formatNumber } from '@/wording/formatCount';

import { isCheckableWordCount } from './draftSchema';

const { minWordCount, maxWordCount } = DRAFT_LIMITS;

interface CheckBarProps {
  control: Control<DraftFields>;
  isChecking: boolean;
  onCheck(): void;
}

export function CheckBar({ control, isChecking, onCheck }: CheckBarProps): ReactElement {
  const wordCount = countWords(useWatch({ control, name: 'body' }));
  const bodyError = useFormState({ control, name: 'body' }).errors.body;
  const lengthMessage = bodyError?.type === 'too_big' ? bodyError.message : undefined;
  const isTooLong = wordCount > maxWordCount || lengthMessage !== undefined;
  const { count, advice } = describeWordCount(wordCount);

  return (
    <Row>
      <Column gap="tight" isFlexible>
        <AppText variant="caption" color={isTooLong ? 'red' : 'textSecondary'}>
          <Text style={styles.count}>{count}</Text> words · {lengthMessage ?? advice}
        </AppText>
        <ProgressBar
          label="Length needed for a check"
          progress={wordCount / minWordCount}
          color={isTooLong ? 'red' : 'primary'}
        />
      </Column>
      <Button
        label="Check"
        isDisabled={!isCheckableWordCount(wordCount)}
        isLoading={isChecking}
        onPress={onCheck}
        style={styles.button}
      />
    </Row>
  );
}

function describeWordCount(wordCount: number): { count: string; advice: string } {
  const count = formatNumber(wordCount);
  if (wordCount < minWordCount) {
    return {
      count: `${count}/${minWordCount}`,
      advice: `${minWordCount - wordCount} to go`,
    };
  }
  if (wordCount > maxWordCount) {
    const advice = `cut ${formatNumber(wordCount - maxWordCount)}`;
    return { count: `${count}/${formatNumber(maxWordCount)}`, advice };
  }
  return { count, advice: 'ready' };
}

const styles = StyleSheet.create({
  count: { fontFamily: FONTS.bold },
  button: { minWidth: '32%' },
});
