import { countWords, READING_LIMITS } from '@offcuff/domain';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Simplification } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { FONTS, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { useScaledText } from './textSize';
import type { SimplifyState } from './useSimplifications';

/** Centres the Hide button on the one-line heading without making its row taller. */
const HIDE_BUTTON_MARGIN = (TYPOGRAPHY.overline.lineHeight - MIN_TOUCH_SIZE) / 2;

interface SimplerCardProps {
  sentence: string;
  state: SimplifyState;
  onLayout(card: View): void;
  onRetry(): void;
  onHide(): void;
}

/** The outcome of Simplify, shown under its sentence. */
export function SimplerCard({
  sentence,
  state,
  onLayout,
  onRetry,
  onHide,
}: SimplerCardProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isUnchanged = state.status === 'ready' && state.result.simplifiedSentence === sentence;
  const hasNoRewrite = isUnchanged || state.status === 'tooLong';

  return (
    <View ref={viewRef} onLayout={() => viewRef.current && onLayout(viewRef.current)}>
      <Card variant="tile" style={styles.card}>
        <Row style={styles.header}>
          <AppText variant="overline" color="textMuted" style={styles.heading}>
            {hasNoRewrite ? 'Left as it is' : 'Simpler'}
          </AppText>
          <Row style={styles.hideButton}>
            <IconButton
              variant="plain"
              icon="close"
              label="Hide simpler version"
              onPress={onHide}
            />
          </Row>
        </Row>
        {state.status === 'loading' && (
          <Skeleton>
            <SkeletonText lineCount={2} />
          </Skeleton>
        )}
        {state.status === 'tooLong' && (
          <AppText color="textSecondary">
            {`Simplify works on sentences of up to ${READING_LIMITS.maxSimplifyWordCount} words, and this one has ${countWords(sentence)}. You can still tap any word in it.`}
          </AppText>
        )}
        {state.status === 'failed' && <ErrorNotice error={state.error} onRetry={onRetry} />}
        {state.status === 'ready' &&
          (isUnchanged ? <HardWords {...state.result} /> : <SimplifiedText {...state.result} />)}
      </Card>
    </View>
  );
}

function SimplifiedText({ simplifiedSentence, changes }: Simplification): ReactElement {
  return (
    <AppText style={useScaledText('body')}>
      {changes.map(({ start, end }, index) => (
        <Text key={start}>
          {simplifiedSentence.slice(changes[index - 1]?.end ?? 0, start)}
          <Text style={styles.strong}>{simplifiedSentence.slice(start, end)}</Text>
        </Text>
      ))}
      {simplifiedSentence.slice(changes.at(-1)?.end ?? 0)}
    </AppText>
  );
}

function HardWords({ hardWords }: Simplification): ReactElement {
  const textStyle = useScaledText('body');
  return (
    <>
      <AppText color="textSecondary" style={textStyle}>
        {hardWords.length > 0
          ? 'We couldn’t make this simpler without risking its meaning. These may help:'
          : 'We couldn’t find a simpler way to say this. Tap any word for its meaning.'}
      </AppText>
      {hardWords.map(({ term, definition }) => (
        <AppText key={term} style={textStyle}>
          <Text style={styles.strong}>{term}</Text>
          {`: ${definition}`}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { zIndex: 1 },
  heading: { flex: 1 },
  hideButton: { marginVertical: HIDE_BUTTON_MARGIN, marginRight: -SPACING.sibling },
  strong: { fontFamily: FONTS.bold },
});
