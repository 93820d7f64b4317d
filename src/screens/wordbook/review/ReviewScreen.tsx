import { type ReactElement, useState } from 'react';

import { ErrorNotice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { SyncNotice } from '@/components/SyncNotice';

import { AnswerButtons } from './AnswerButtons';
import { FinishedActions, FinishedSummary } from './FinishedSummary';
import { Flashcard } from './Flashcard';
import { NothingDue } from './NothingDue';
import { ReviewHeader } from './ReviewHeader';
import { useReviewReward } from './useReviewReward';
import { useReviewSession } from './useReviewSession';

export function ReviewScreen(): ReactElement {
  const [sessionIndex, setSessionIndex] = useState(0);
  return <SessionView key={sessionIndex} onRestart={() => setSessionIndex(sessionIndex + 1)} />;
}

function SessionView({ onRestart }: { onRestart(): void }): ReactElement {
  const session = useReviewSession();
  const { card, answers } = session;
  const isFinished = !card && answers.length > 0;
  const reward = useReviewReward(isFinished);

  const header = (
    <>
      <ReviewHeader session={session} />
      <SyncNotice offlineMessage="Your answers will sync later." />
    </>
  );
  const footer = (
    <>
      {session.error && <ErrorNotice error={session.error} />}
      {card && <AnswerButtons card={card} session={session} />}
      {isFinished && <FinishedActions onRestart={onRestart} />}
    </>
  );

  return (
    <ScrollScreen contentKey={answers.length} header={header} footer={footer}>
      {card && (
        <Flashcard card={card} isRevealed={session.isRevealed} onReveal={session.revealCard} />
      )}
      {isFinished && <FinishedSummary answers={answers} reward={reward} />}
      {!card && !isFinished && <NothingDue />}
    </ScrollScreen>
  );
}
