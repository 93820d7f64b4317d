import type { TextSpan } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/ChipGroup';
import { DockedPanel } from '@/components/DockedPanel';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';

import {
  type ArticleIndex,
  getSpanText,
  getTargetText,
  listHardTargets,
  type TapTarget,
} from './articleIndex';
import { PanelHeading } from './PanelHeading';

interface SentencePanelProps {
  index: ArticleIndex;
  sentence: TextSpan;
  onSelectSentence(sentence: TextSpan): void;
  onSelectTarget(target: TapTarget): void;
  onSimplify(): void;
  onClose(): void;
}

/** The actions for one sentence. With a screen reader, it replaces tapping and long-pressing. */
export function SentencePanel({
  index,
  sentence,
  onSelectSentence,
  onSelectTarget,
  onSimplify,
  onClose,
}: SentencePanelProps): ReactElement {
  const text = getSpanText(index.article, sentence);
  const hardTargets = listHardTargets(index, sentence);
  const paragraphSentences =
    index.article.paragraphs.find(({ sentences }) => sentences.includes(sentence))?.sentences ?? [];
  const sentenceIndex = paragraphSentences.indexOf(sentence);
  const previousSentence = paragraphSentences[sentenceIndex - 1];
  const nextSentence = paragraphSentences[sentenceIndex + 1];

  const footer = (
    <Row>
      <IconButton
        icon="arrow-back"
        label="Previous sentence"
        isDisabled={!previousSentence}
        onPress={() => previousSentence && onSelectSentence(previousSentence)}
      />
      <IconButton
        icon="arrow-forward"
        label="Next sentence"
        isDisabled={!nextSentence}
        onPress={() => nextSentence && onSelectSentence(nextSentence)}
      />
      <Button label="Simplify" icon="sparkles-outline" onPress={onSimplify} style={styles.button} />
    </Row>
  );

  return (
    <DockedPanel onDismiss={onClose} footer={footer}>
      <PanelHeading title="This sentence" spokenText={text} announcement={text} onClose={onClose} />
      <AppText variant="prose" color="textSecondary" numberOfLines={2} style={styles.sentence}>
        {text}
      </AppText>
      {hardTargets.length > 0 && (
        <View style={styles.chips}>
          {hardTargets.map((target) => (
            <Chip
              key={target.word.start}
              label={getTargetText(target)}
              onPress={() => onSelectTarget(target)}
            />
          ))}
        </View>
      )}
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  sentence: { fontSize: 15, lineHeight: 23 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
