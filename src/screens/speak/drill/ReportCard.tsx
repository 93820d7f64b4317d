import type { ReactElement } from 'react';

import type { PronunciationReport } from '@/api/pronunciation';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/wording/formatCount';

import { PaceMeter } from '../PaceMeter';
import { describePace } from '../speakWording';
import { StressTipRow } from '../TipRow';

/** The pace of fewer words says more about their length than about the speaker. */
const MIN_PACE_WORD_COUNT = 4;

interface ReportCardProps {
  report: PronunciationReport;
  wordCount: number;
  onListen(word: string): void;
}

export function ReportCard({ report, wordCount, onListen }: ReportCardProps): ReactElement {
  const { wpm, pauseCount, stressHints } = report;
  useAnnouncement('Your report is ready');

  return (
    <Card>
      {wordCount >= MIN_PACE_WORD_COUNT && (
        <>
          <AppText role="heading" variant="heading">
            {describePace(wpm)}
          </AppText>
          <Row>
            <PaceMeter wpm={wpm} />
            <Badge
              tint={pauseCount === 0 ? 'green' : 'gold'}
              label={pauseCount === 0 ? 'No pauses' : formatCount(pauseCount, 'pause')}
            />
          </Row>
          <Divider />
        </>
      )}
      {stressHints.map((hint) => (
        <StressTipRow
          key={`${hint.wordIndex} ${hint.word}`}
          label="Check the stress"
          stress={hint}
          onListen={onListen}
        />
      ))}
      {stressHints.length === 0 && (
        <RowContent
          leading={<IconBox icon="checkmark" tint="green" />}
          title="No stress slips heard"
          subtitle="Only clear ones are flagged."
        />
      )}
    </Card>
  );
}
