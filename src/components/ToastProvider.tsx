import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type Toast, ToastContext, VisibleToastContext } from '@/hooks/useToast';

const VISIBLE_MILLISECONDS = { plain: 3000, withAction: 7000 };

/** Holds the toast above the navigator, so that it outlasts the screen that raised it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? VISIBLE_MILLISECONDS.withAction : VISIBLE_MILLISECONDS.plain;
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastContext>
  );
}
