import { formatError } from '@/api/errors';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export function useTextSharing(text: string): { copyText(): void; shareText(): void } {
  const { sharing } = useServices();
  const showToast = useToast();
  const showError = (error: unknown): void => showToast({ message: formatError(error) });

  return {
    copyText: () =>
      void sharing.copyText(text).then(() => showToast({ message: 'Copied' }), showError),
    shareText: () => void sharing.shareText(text).catch(showError),
  };
}
