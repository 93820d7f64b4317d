import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { QueryContent } from '@/components/QueryContent';
import { RowContent } from '@/components/RowContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useCapabilitiesQuery } from '@/hooks/useCapabilities';

import { SettingsCard } from '../SettingsCard';
import {
  listTransferStatements,
  type PrivacyStatement,
  STORAGE_STATEMENTS,
} from './privacyStatements';

const SKELETON = (
  <Skeleton count={3}>
    <SkeletonText variant="rowTitle" width="40%" />
    <SkeletonText lineCount={2} />
  </Skeleton>
);
const ICON_SIZE = 32;

export function PrivacyScreen(): ReactElement {
  const capabilitiesQuery = useCapabilitiesQuery();

  return (
    <ScrollScreen header={<ScreenHeader title="Privacy" />}>
      <SettingsCard title="What’s stored">
        <StatementList statements={STORAGE_STATEMENTS} />
      </SettingsCard>
      <SettingsCard title="Where it’s sent">
        <QueryContent query={capabilitiesQuery} skeleton={SKELETON}>
          {(capabilities) => <StatementList statements={listTransferStatements(capabilities)} />}
        </QueryContent>
      </SettingsCard>
    </ScrollScreen>
  );
}

function StatementList({ statements }: { statements: PrivacyStatement[] }): ReactElement[] {
  return statements.map(({ title, text, icon, tint }, index) => (
    <Fragment key={title}>
      {index > 0 && <Divider />}
      <Column gap="small">
        <RowContent title={title} leading={<IconBox icon={icon} tint={tint} size={ICON_SIZE} />} />
        <AppText color="textSecondary">{text}</AppText>
      </Column>
    </Fragment>
  ));
}
