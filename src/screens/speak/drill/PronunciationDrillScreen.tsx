import { countWords, PRONUNCIATION_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorNotice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { MicrophoneDeniedPanel } from '../MicrophoneDeniedPanel';
import { RecordControl } from '../RecordControl';
import { SLOW_RATE } from '../usePlayback';
import { ReportCard } from './ReportCard';
import { usePronunciationDrill } from './usePronunciationDrill';

const { maxWordCount, maxTextLength } = PRONUNCIATION_LIMITS;
const HEADER = <ScreenHeader title="Say it" leadingAction="close" />;
const REPORT_SKELETON_HEIGHTS = [150];

export function PronunciationDrillScreen({
  navigation,
  route,
}: ScreenProps<'PronunciationDrill'>): ReactElement {
  const { text } = route.params;
  if (countWords(text) <= maxWordCount && text.length <= maxTextLength) {
    return <PronunciationDrill text={text} />;
  }
  return (
    <ScrollScreen header={HEADER}>
      <EmptyState
        icon="cut-outline"
        tint="gold"
        title="Too long for one go"
        message={`Choose a sentence of up to ${maxWordCount} words.`}
      >
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

function PronunciationDrill({ text }: { text: string }): ReactElement {
  const permission = useMicrophonePermission({ shouldPrompt: true });
  const { playback, recorder, report, isChecking, error, checkRecording } =
    usePronunciationDrill(text);
  const isDenied = permission === 'denied';
  const isRecording = recorder.status !== 'idle';
  const isRecordingRefused = error instanceof ApiError && [400, 422].includes(error.status);
  const playText = (rate: number): void =>
    playback.playUtterance({ id: text, text, audioUrl: null }, rate);

  const footer = (
    <>
      {error && (
        <ErrorNotice error={error} onRetry={isRecordingRefused ? undefined : checkRecording} />
      )}

      <RecordControl
        recorder={recorder}
        idleCaption={describeNextStep(isChecking, report !== undefined)}
        isDisabled={permission !== 'granted'}
        isLoading={isChecking}
      />
    </>
  );

  return (
    <ScrollScreen
      header={HEADER}
      footer={!isDenied && footer}
      panel={isDenied && <MicrophoneDeniedPanel />}
    >
      <Card style={styles.textCard}>
        <AppText variant="overline" color="textMuted">
          Listen, then read aloud
        </AppText>
        <AppText variant="prose" style={styles.text}>
          {text}
        </AppText>
        <Row gap="small" isWrapping>
          <Button
            isCompact
            label="Listen"
            icon="volume-high-outline"
            variant="secondary"
            isDisabled={isRecording}
            onPress={() => playText(1)}
          />
          <Button
            isCompact
            label="Slower"
            icon="speedometer-outline"
            variant="secondary"
            isDisabled={isRecording}
            onPress={() => playText(SLOW_RATE)}
          />
        </Row>
      </Card>
      {isChecking && <Skeleton heights={REPORT_SKELETON_HEIGHTS} />}
      {report && (
        <ReportCard report={report} wordCount={countWords(text)} onListen={playback.speakText} />
      )}
    </ScrollScreen>
  );
}

function describeNextStep(isChecking: boolean, hasReport: boolean): string {
  if (isChecking) {
    return 'Checking…';
  }
  return hasReport ? 'Hold to try again' : 'Hold to talk, or tap to start';
}

const styles = StyleSheet.create({
  textCard: { gap: SPACING.section },
  text: { fontSize: 21, lineHeight: 32 },
});
