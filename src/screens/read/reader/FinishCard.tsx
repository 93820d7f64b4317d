import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Article } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { useServices } from '@/hooks/useServices';
import { useErrorToast, useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import { useWords } from '@/hooks/useWords';
import { WORD_STATUS_TINTS } from '@/theme/semanticTints';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';

const MAX_SHOWN_WORD_COUNT = 12;

export function FinishCard({ article }: { article: Article }): ReactElement {
  const navigation = useNavigation();
  const { practice, reading } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const savedWords = useWords().filter(({ sourceId }) => sourceId === article.id);

  const finishing = useMutation({
    mutationFn: () => practice.completePractice('reading'),
    onSuccess() {
      reading.savePosition(article, { isFinished: true });
      haptics.playEffect('success');
      showToast({ message: 'Finished. Today counts towards your streak.' });
      navigation.goBack();
    },
    onError: showErrorToast,
  });

  return (
    <Card style={styles.card}>
      <Row>
        <IconBox icon="checkmark-done" tint="green" />
        <Column gap="none" isFlexible>
          <AppText variant="rowTitle">You’ve reached the end</AppText>
          <AppText variant="caption" color="textSecondary">
            {savedWords.length > 0
              ? `You saved ${formatCount(savedWords.length, 'word')} along the way.`
              : 'Finishing counts towards your streak.'}
          </AppText>
        </Column>
      </Row>
      {savedWords.length > 0 && (
        <Row gap="small" isWrapping>
          {savedWords.slice(0, MAX_SHOWN_WORD_COUNT).map(({ id, term, status }) => (
            <Badge key={id} label={term} tint={WORD_STATUS_TINTS[status]} />
          ))}
        </Row>
      )}
      <Button label="Finish" isLoading={finishing.isPending} onPress={finishing.mutate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.section },
});
