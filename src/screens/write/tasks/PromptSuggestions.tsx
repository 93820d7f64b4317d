import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WritingPrompt } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock, SkeletonText } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DRAFT_TYPE_LABELS, formatAudience } from '../labels';
import { useWritingPrompts } from '../useWritingPrompts';

/** Renders nothing if the prompts cannot be loaded, since free writing needs none. */
export function PromptSuggestions(): ReactElement | null {
  const { data: prompts = [], isLoading } = useWritingPrompts();
  const [skippedCount, setSkippedCount] = useState(0);
  const prompt = prompts[skippedCount % prompts.length];
  useAnnouncement(skippedCount > 0 ? prompt?.text : undefined);

  if (!prompt) {
    return isLoading ? <PromptCardSkeleton /> : null;
  }
  return <PromptCard prompt={prompt} onSkip={() => setSkippedCount(skippedCount + 1)} />;
}

function PromptCard({ prompt, onSkip }: { prompt: WritingPrompt; onSkip(): void }): ReactElement {
  const navigation = useNavigation();
  const { type, title, text, audience } = prompt;

  return (
    <Card variant="featured">
      <AppText variant="overline" color="onFeaturedAccent">
        Try this · {formatAudience(audience, DRAFT_TYPE_LABELS[type])}
      </AppText>
      <Column gap="tight">
        <AppText variant="statistic" color="onFeatured">
          {title}
        </AppText>
        <AppText color="onFeaturedSecondary">{text}</AppText>
      </Column>
      <Row isWrapping>
        <Button
          variant="onFeatured"
          icon="create-outline"
          label="Write it"
          style={styles.primaryButton}
          onPress={() => navigation.navigate('Editor', { promptId: prompt.id })}
        />
        <Button variant="textOnFeatured" icon="shuffle" label="Another" onPress={onSkip} />
      </Row>
    </Card>
  );
}

function PromptCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonText variant="overline" width="50%" />
        <SkeletonText variant="statistic" width="65%" />
        <SkeletonText lineCount={2} />
        <SkeletonBlock height={48} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 1 },
});
