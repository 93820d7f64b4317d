import { create } from 'zustand';

export const CLOSED_KEYBOARD = { isVisible: false, height: 0 };
export const OPEN_KEYBOARD = { isVisible: true, height: 336 };

/** Replaces `useKeyboardState`, whose own mock never changes. */
export const useFakeKeyboardState = create(() => CLOSED_KEYBOARD);
