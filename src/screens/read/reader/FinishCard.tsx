import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Article } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { useServices } from '@/hooks/useServices';
import { useErrorToast, useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import { useWords } from '@/hooks/useWords';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';

export function FinishCard({ article }: { article: Article }): ReactElement {
  const navigation = useNavigation();
  const { practice, reading } = useUserScope();
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const savedWordCount = useWords().filter(({ sourceId }) => sourceId === article.id).length;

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
            {savedWordCount > 0
              ? `You saved ${formatCount(savedWordCount, 'word')} along the way.`
              : 'Finishing counts towards your streak.'}
          </AppText>
        </Column>
      </Row>
      <Button label="Finish" isLoading={finishing.isPending} onPress={finishing.mutate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.section },
});
