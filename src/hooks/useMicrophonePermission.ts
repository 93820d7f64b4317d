import { useQuery } from '@tanstack/react-query';

import type { MicrophonePermission } from '@/platform/services';

import { useServices } from './useServices';

/**
 * Returns the permission, or undefined until it is known. It is read again when the app returns to
 * the foreground, as it does from the system settings. With `shouldPrompt`, the user is asked if
 * they have not been yet.
 */
export function useMicrophonePermission({ shouldPrompt = false } = {}):
  MicrophonePermission | undefined {
  const { microphone } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['microphonePermission', shouldPrompt],
    async queryFn() {
      const permission = await microphone.getPermission();
      const isPromptDue = shouldPrompt && permission === 'undetermined';
      return isPromptDue ? microphone.requestPermission() : permission;
    },
  });
  return isError ? 'denied' : data;
}
