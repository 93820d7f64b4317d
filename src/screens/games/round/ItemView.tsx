import type { Game } from '@offcuff/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConnectionError, hasErrorCode } from '@/api/errors';
import type { GameItem } from '@/api/games';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ScrollScreen } from '@/components/Screen';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useOnReconnect } from '@/hooks/useOnReconnect';

import { AnswerPanel } from './AnswerPanel';
import { GradingFailureNotice } from './GradingFailureNotice';
import { CompactPrompt, ItemPrompt } from './ItemPrompt';
import { OptionList } from './OptionList';
import { RewriteActions, RewriteField, SubmittedRewrite } from './RewriteInputs';
import type { GradedAnswer } from './roundState';
import { useAnswerSubmission } from './useAnswerSubmission';

interface ItemViewProps {
  header: ReactNode;
  game: Game;
  roundId: string;
  item: GameItem;
  gradedAnswer: GradedAnswer | undefined;
  isLastItem: boolean;
  onGraded(answer: GradedAnswer): void;
  onNext(): void;
  onRestart(): void;
}

export function ItemView(props: ItemViewProps): ReactElement {
  const { header, game, roundId, item, gradedAnswer, isLastItem, onNext } = props;
  const submission = useAnswerSubmission({ roundId, itemId: item.id }, props.onGraded);
  // A fix changes a word or two, so the field starts with the sentence to save typing.
  const initialText = game === 'fixSentence' ? item.prompt : '';
  const [text, setText] = useState(initialText);
  const hasNewText = text.trim() !== '' && text.trim() !== initialText;
  const pendingAnswer = submission.isPending ? submission.variables : undefined;
  const unsentAnswer =
    submission.error instanceof ConnectionError ? submission.variables : undefined;
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const isWriting = !item.options && !gradedAnswer;
  const canSubmitRewrite = isWriting && !hasErrorCode(submission.error, 'roundExpired');
  const isShortWindow = useIsShortWindow();
  const isCompact = gradedAnswer ? isShortWindow : isWriting && isKeyboardOpen;

  function submitAnswer(answer: string): void {
    Keyboard.dismiss();
    submission.mutate(answer);
  }

  // A rewrite is not sent again, because the learner may be editing it.
  useOnReconnect(() => item.options && unsentAnswer && submitAnswer(unsentAnswer));

  const failureNotice = submission.isError && (
    <GradingFailureNotice
      error={submission.error}
      onRetry={() => submitAnswer(hasNewText ? text : submission.variables)}
      onRestart={props.onRestart}
    />
  );
  const footer = canSubmitRewrite ? (
    <>
      {failureNotice}
      <RewriteActions
        canCheck={hasNewText}
        pendingAnswer={pendingAnswer}
        onCheck={() => submitAnswer(text)}
        onSkip={() => submitAnswer('')}
      />
    </>
  ) : (
    failureNotice
  );
  const panel = gradedAnswer && (
    <AnswerPanel
      game={game}
      prompt={item.prompt}
      gradedAnswer={gradedAnswer}
      isLastItem={isLastItem}
      onNext={onNext}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} panel={panel}>
      {isCompact ? (
        <CompactPrompt item={item} gapText={gradedAnswer?.expectedAnswer} />
      ) : (
        <ItemPrompt game={game} item={item} gapText={gradedAnswer?.expectedAnswer} />
      )}
      {item.options && (
        <OptionList
          options={item.options}
          pendingAnswer={pendingAnswer}
          unsentAnswer={unsentAnswer}
          gradedAnswer={gradedAnswer}
          isCompact={isCompact}
          onSelect={submitAnswer}
        />
      )}
      {isWriting && (
        <RewriteField
          targetTone={item.targetTone}
          text={text}
          isEditable={!submission.isPending}
          onChangeText={setText}
          onSubmit={hasNewText ? () => submitAnswer(text) : undefined}
        />
      )}
      {!item.options && gradedAnswer?.answer ? <SubmittedRewrite {...gradedAnswer} /> : null}
      <DiscardGuard
        isActive={canSubmitRewrite && hasNewText}
        title="Leave this round?"
        message="You keep the coins that you earned, but not this answer."
      />
    </ScrollScreen>
  );
}
