import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { SettingsCard, SettingsRow } from '../SettingsCard';
import { CREDIT_GROUPS } from './credits';

export function CreditsScreen(): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen header={<ScreenHeader title="Licences and credits" />}>
      {CREDIT_GROUPS.map(({ title, credits }) => (
        <SettingsCard key={title} title={title}>
          {credits.map(({ name, author, license, url }, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <SettingsRow
                isExternal
                title={name}
                subtitle={`${author}\n${license}`}
                onPress={() => openUrl(url)}
              />
            </Fragment>
          ))}
        </SettingsCard>
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        Offcuff also uses many other open-source libraries. Each article names its own publisher and
        licence.
      </AppText>
    </ScrollScreen>
  );
}
