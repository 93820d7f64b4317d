import { type ReviewAnswer, WORD_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useUserScope } from '@/hooks/useUserScope';
import { useWords } from '@/hooks/useWords';
import { listDueWords, type WordEntry } from '@/stores/wordEntry';
import type { UndoAction } from '@/stores/wordStore';

import { ANSWER_OPTIONS } from './answerOptions';
import { type CardAnswer, listRemainingIds } from './reviewQueue';

export interface ReviewSession {
  /** Undefined when no card is left. */
  card: WordEntry | undefined;
  isRevealed: boolean;
  cardCount: number;
  completedCount: number;
  answers: CardAnswer[];
  error: Error | null;
  revealCard(): void;
  answerCard(answer: ReviewAnswer): void;
  undoAnswer(): void;
}

export function useReviewSession(): ReviewSession {
  const { words } = useUserScope();
  const { haptics } = useServices();
  const entries = useWords();
  const today = useToday();
  // The cards follow the wordbook until the first reveal, so that a pull can still bring some.
  const [fixedIds, setFixedIds] = useState<string[]>();
  const [answers, setAnswers] = useState<(CardAnswer & { undo: UndoAction })[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  const write = useMutation({ mutationFn: (operation: () => Promise<void>) => operation() });

  const sessionIds =
    fixedIds ??
    listDueWords(entries, today)
      .slice(0, WORD_LIMITS.maxReviewSessionSize)
      .map(({ id }) => id);
  const remainingCards = listRemainingIds(sessionIds, answers).flatMap(
    (wordId) => entries.find(({ id }) => id === wordId) ?? [],
  );
  const [card] = remainingCards;
  const lastAnswer = answers.at(-1);

  return {
    card,
    isRevealed,
    cardCount: sessionIds.length,
    completedCount: sessionIds.length - remainingCards.length,
    answers,
    error: write.error,
    revealCard() {
      setFixedIds(sessionIds);
      setIsRevealed(true);
    },
    answerCard(answer) {
      if (!card || write.isPending) {
        return;
      }
      write.mutate(async () => {
        const undo = await words.answerReview(card.id, answer);
        haptics.playEffect(ANSWER_OPTIONS[answer].hapticEffect);
        setAnswers([...answers, { wordId: card.id, answer, undo }]);
        setIsRevealed(false);
      });
    },
    undoAnswer() {
      if (!lastAnswer || write.isPending) {
        return;
      }
      write.mutate(async () => {
        await lastAnswer.undo();
        setAnswers(answers.slice(0, -1));
        setIsRevealed(true);
      });
    },
  };
}
