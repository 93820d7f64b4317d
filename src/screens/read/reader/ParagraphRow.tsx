import type { TextSpan } from '@offcuff/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleParagraph } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { FONTS, SPACING } from '@/theme/tokens';

import { type ArticleIndex, getSpanText } from './articleIndex';
import type { SelectHandler, Selection } from './selection';
import { SentenceText } from './SentenceText';
import { SimplerCard } from './SimplerCard';
import { useScaledText } from './textSize';
import type { Simplifications, SimplifyState } from './useSimplifications';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Simplify or look up words' }];

interface ParagraphRowProps {
  index: ArticleIndex;
  paragraph: ArticleParagraph;
  selection: Selection | undefined;
  simplifications: Simplifications;
  onSelect: SelectHandler;
  onCardLayout(sentence: TextSpan, card: View, isFinal: boolean): void;
}

/** Sentences that flow together. A run ends early where a card follows its last sentence. */
interface SentenceRun {
  firstSentence: TextSpan;
  sentences: TextSpan[];
  card?: { span: TextSpan; sentence: string; state: SimplifyState };
}

export function ParagraphRow({
  index,
  paragraph,
  selection,
  simplifications,
  onSelect,
  onCardLayout,
}: ParagraphRowProps): ReactElement {
  const textStyle = useScaledText('prose');

  function renderRun({ firstSentence, sentences, card }: SentenceRun): ReactElement {
    const selectFirstSentence = (): void => onSelect({ type: 'sentence', sentence: firstSentence });

    return (
      <Fragment key={firstSentence.start}>
        {/* One element for screen readers, which would otherwise stop at every word. */}
        <View
          accessible
          role={paragraph.isHeading ? 'heading' : undefined}
          aria-label={sentences.map((sentence) => getSpanText(index.article, sentence)).join(' ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectFirstSentence}
          // VoiceOver's double tap skips the `activate` action, and would press the middle word.
          onAccessibilityTap={selectFirstSentence}
        >
          <AppText variant="prose" style={[textStyle, paragraph.isHeading && styles.heading]}>
            {sentences.map((sentence) => (
              <Fragment key={sentence.start}>
                {sentence !== firstSentence && ' '}
                <SentenceText
                  index={index}
                  sentence={sentence}
                  selection={selection?.sentence === sentence ? selection : undefined}
                  isSimplified={card !== undefined && sentence === sentences.at(-1)}
                  onSelect={onSelect}
                />
              </Fragment>
            ))}
          </AppText>
        </View>
        {card && (
          <SimplerCard
            sentence={card.sentence}
            state={card.state}
            onLayout={(view) => onCardLayout(card.span, view, card.state.status !== 'loading')}
            onRetry={() => simplifications.showSimplification(card.sentence)}
            onHide={() => simplifications.hideSimplification(card.sentence)}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Column style={paragraph.isHeading ? styles.headingRow : styles.row}>
      {listSentenceRuns(index, paragraph, simplifications).map(renderRun)}
    </Column>
  );
}

function listSentenceRuns(
  { article }: ArticleIndex,
  paragraph: ArticleParagraph,
  { statesBySentence }: Simplifications,
): SentenceRun[] {
  const runs: SentenceRun[] = [];
  let openRun: SentenceRun | undefined;
  for (const span of paragraph.sentences) {
    if (!openRun || openRun.card) {
      openRun = { firstSentence: span, sentences: [] };
      runs.push(openRun);
    }
    const sentence = getSpanText(article, span);
    const state = statesBySentence.get(sentence);
    openRun.sentences.push(span);
    openRun.card = state && !state.isHidden ? { span, sentence, state } : undefined;
  }
  return runs;
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.card },
  headingRow: { paddingVertical: SPACING.tight },
  heading: { fontFamily: FONTS.serifBold },
});
