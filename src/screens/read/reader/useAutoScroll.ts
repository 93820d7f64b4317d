import type { TextSpan } from '@offcuff/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { ArticleParagraph } from '@/api/reading';
import { SPACING } from '@/theme/tokens';

import type { Selection } from './selection';

/** The space that stays visible between a touch and the panel that it opens. */
const TOUCH_CLEARANCE = 48;

interface AutoScrollOptions {
  listRef: RefObject<FlashListRef<ArticleParagraph> | null>;
  /** The view that the list fills. */
  frameRef: RefObject<View | null>;
  selection: Selection | undefined;
}

interface AutoScroll {
  /** `pageY` is undefined for a selection that no touch made. */
  recordTouch(pageY: number | undefined): void;
  /** A panel shortens the list as it opens or grows, which could hide the touched word. */
  revealTouch(): void;
  /** The card under a long sentence can open below the screen. Ignores any other sentence's card. */
  revealCard(sentence: TextSpan, card: View, isFinal: boolean): void;
  /** Leaves the position to the learner until the next selection. */
  stopRevealing(): void;
}

export function useAutoScroll({ listRef, frameRef, selection }: AutoScrollOptions): AutoScroll {
  /** The last touch's `pageY` plus the scroll offset at that time. */
  const touchOffsetRef = useRef<number>(undefined);
  const lastSentenceRef = useRef<TextSpan>(undefined);
  const getScrollOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;

  useEffect(() => {
    lastSentenceRef.current = selection?.sentence ?? lastSentenceRef.current;
  }, [selection]);

  /** Scrolls down until `bottom` is in view, but never past `top`. Both are window positions. */
  function revealRange(top: number, bottom: number): void {
    frameRef.current?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      const distance = Math.min(top - frameTop, bottom - (frameTop + frameHeight));
      if (distance > 0) {
        listRef.current?.scrollToOffset({ offset: getScrollOffset() + distance, animated: true });
      }
    });
  }

  return {
    recordTouch(pageY) {
      touchOffsetRef.current = pageY === undefined ? undefined : pageY + getScrollOffset();
    },
    revealTouch() {
      if (selection && touchOffsetRef.current !== undefined) {
        const pageY = touchOffsetRef.current - getScrollOffset();
        revealRange(pageY, pageY + TOUCH_CLEARANCE);
      }
    },
    revealCard(sentence, card, isFinal) {
      if (!selection && sentence === lastSentenceRef.current) {
        lastSentenceRef.current = isFinal ? undefined : sentence;
        card.measureInWindow((_x, top, _width, height) =>
          revealRange(top, top + height + SPACING.screen),
        );
      }
    },
    stopRevealing() {
      lastSentenceRef.current = selection?.sentence;
    },
  };
}
