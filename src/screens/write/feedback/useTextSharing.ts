import { useServices } from '@/hooks/useServices';
import { useErrorToast, useToast } from '@/hooks/useToast';

export function useTextSharing(text: string): { copyText(): void; shareText(): void } {
  const { sharing } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return {
    copyText: () =>
      void sharing.copyText(text).then(() => showToast({ message: 'Copied' }), showErrorToast),
    shareText: () => void sharing.shareText(text).catch(showErrorToast),
  };
}
