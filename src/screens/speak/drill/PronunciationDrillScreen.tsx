import { countWords, PRONUNCIATION_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorNotice } from '@/components/Notice';
import { Reveal } from '@/components/Reveal';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import type { ScreenProps } from '@/navigation/routes';

import { DrillPreview } from './DrillPreview';
import { DrillTextCard } from './DrillTextCard';
import { MicrophoneDeniedPanel } from '../MicrophoneDeniedPanel';
import { RecordControl } from '../RecordControl';
import { ReportSkeleton } from '../SpeakSkeletons';
import { ReportCard } from './ReportCard';
import { usePronunciationDrill } from './usePronunciationDrill';

const { maxWordCount, maxTextLength } = PRONUNCIATION_LIMITS;
const HEADER = <ScreenHeader title="Say it" leadingAction="close" />;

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
  const isRecordingRefused = error instanceof ApiError && [400, 422].includes(error.status);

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
      <DrillTextCard
        text={text}
        highlightedWordIndexes={report?.stressHints.map(({ wordIndex }) => wordIndex) ?? []}
        playback={playback}
        isPlaybackDisabled={recorder.status !== 'idle'}
      />
      {!report && !isChecking && !error && !isDenied && <DrillPreview />}
      {isChecking && <ReportSkeleton />}
      {report && (
        <Reveal>
          <ReportCard report={report} wordCount={countWords(text)} onListen={playback.speakText} />
        </Reveal>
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
