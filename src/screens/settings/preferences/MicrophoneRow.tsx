import { type ReactElement, useState } from 'react';

import { IconBox } from '@/components/IconBox';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';
import { useServices } from '@/hooks/useServices';
import type { MicrophonePermission } from '@/platform/services';

import { SettingsRow } from '../SettingsCard';

const PERMISSION_LABELS: Record<MicrophonePermission, string> = {
  granted: 'Allowed. Change it in system settings.',
  denied: 'Not allowed. Turn it on in system settings.',
  undetermined: 'Not set up yet. Tap to allow it.',
};

export function MicrophoneRow(): ReactElement {
  const { microphone } = useServices();
  const [shouldPrompt, setShouldPrompt] = useState(false);
  const permission = useMicrophonePermission({ shouldPrompt });
  // iOS lists the permission in its settings only after the app has asked for it.
  const canPrompt = permission === 'undetermined' && !shouldPrompt;

  return (
    <SettingsRow
      title="Microphone"
      subtitle={permission ? PERMISSION_LABELS[permission] : 'Checking…'}
      leading={
        <IconBox icon={permission === 'denied' ? 'mic-off-outline' : 'mic-outline'} tint="red" />
      }
      isExternal={!canPrompt}
      onPress={() => (canPrompt ? setShouldPrompt(true) : void microphone.openSettings())}
    />
  );
}
