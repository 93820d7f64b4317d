import { getTermKey } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Chip } from '@/components/ChipGroup';
import { DockedPanel } from '@/components/DockedPanel';
import { SenseOptions, SenseText } from '@/components/SenseText';
import { Row } from '@/components/Stack';
import { useSaveWord } from '@/hooks/useSaveWord';
import { useWordsByTermKey } from '@/hooks/useWords';
import { WORD_STATUS_TINTS } from '@/theme/semanticTints';
import { formatCount } from '@/wording/formatCount';
import { joinLabels } from '@/wording/joinLabels';
import { WORD_STATUS_LABELS } from '@/wording/labels';

import { type ArticleIndex, getSpanText, type TapTarget } from './articleIndex';
import { MissingDefinition } from './MissingDefinition';
import { PanelHeading } from './PanelHeading';
import { useTermDetails } from './useTermDetails';

interface TermPanelProps {
  index: ArticleIndex;
  target: TapTarget;
  onSelectTarget(target: TapTarget): void;
  onSimplify(): void;
  onClose(): void;
}

/** The meaning of a tapped word or phrase. */
export function TermPanel({
  index,
  target,
  onSelectTarget,
  onSimplify,
  onClose,
}: TermPanelProps): ReactElement {
  const details = useTermDetails(index, target);
  const { term, pronunciation, senses } = details;
  const savedStatus = useWordsByTermKey().get(getTermKey(term))?.status;
  const saveWord = useSaveWord(onClose);

  // The panel stays open from one tap to the next, so a choice of sense is tied to its target.
  const [choice, setChoice] = useState<{ target: TapTarget; senseIndex: number }>();
  const senseIndex = choice?.target === target ? choice.senseIndex : undefined;
  const sense = senses[senseIndex ?? 0];
  const example = sense?.example || getSpanText(index.article, target.sentence);
  const hasHiddenSenses = senses.length > 1 && senseIndex === undefined;

  function addTerm(): void {
    const { id: sourceId, title: sourceTitle } = index.article;
    saveWord({
      term,
      definition: sense?.definition,
      example,
      sourceType: 'reading',
      sourceId,
      sourceTitle,
    });
  }

  const footer = (
    <Row isWrapping>
      <Button
        variant="secondary"
        label="Simplify sentence"
        onPress={onSimplify}
        style={styles.button}
      />
      <Button
        icon={savedStatus ? 'bookmark' : 'bookmark-outline'}
        label="Add"
        onPress={addTerm}
        style={[styles.button, styles.addButton]}
      />
    </Row>
  );

  return (
    <DockedPanel onDismiss={onClose} footer={footer}>
      <PanelHeading
        title={term}
        caption={joinLabels([sense?.partOfSpeech, pronunciation && `/${pronunciation}/`])}
        spokenText={term}
        onClose={onClose}
      />
      {savedStatus && (
        <Row>
          <Badge
            icon="bookmark"
            label={`Saved · ${WORD_STATUS_LABELS[savedStatus]}`}
            tint={WORD_STATUS_TINTS[savedStatus]}
          />
        </Row>
      )}
      {!sense && <MissingDefinition details={details} />}
      {sense && senseIndex === undefined && (
        <SenseText definition={sense.definition} example={example} />
      )}
      {senseIndex !== undefined && (
        <SenseOptions
          senses={senses}
          selectedIndex={senseIndex}
          onSelect={(selectedIndex) => setChoice({ target, senseIndex: selectedIndex })}
        />
      )}
      {(hasHiddenSenses || target.phrase) && (
        <Row gap="small" isWrapping>
          {hasHiddenSenses && (
            <Chip
              label={formatCount(senses.length - 1, 'other meaning')}
              onPress={() => setChoice({ target, senseIndex: 0 })}
            />
          )}
          {target.phrase && (
            <Chip
              label={`Just “${target.word.text}”`}
              onPress={() => onSelectTarget({ ...target, phrase: undefined })}
            />
          )}
        </Row>
      )}
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  addButton: { flexGrow: 20 },
});
