import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { AboutSection } from './about/AboutSection';
import { AccountSection } from './account/AccountSection';
import { DeviceSection } from './preferences/DeviceSection';
import { LearningSection } from './preferences/LearningSection';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <LearningSection />
      <DeviceSection />
      <AboutSection />
      <AccountSection />
    </ScrollScreen>
  );
}
