import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { Presence } from '@/components/Presence';
import { RowContent } from '@/components/RowContent';
import { Column } from '@/components/Stack';
import { useAccountQuery } from '@/hooks/useAccount';

import { SettingsCard, SettingsRow } from '../SettingsCard';
import { DeleteDataSheet } from './DeleteDataSheet';
import { ExportSheet } from './ExportSheet';
import { SignOutButton } from './SignOutButton';

export function AccountSection(): ReactElement {
  const email = useAccountQuery().data?.email;
  const [openSheet, setOpenSheet] = useState<'export' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsCard title="Account">
        <RowContent
          title="Signed in as"
          subtitle={email}
          leading={<IconBox icon="person-outline" tint="plum" />}
        />
        <Divider />
        <SettingsRow
          title="Export my data"
          subtitle="Everything, or your words for Anki"
          leading={<IconBox icon="download-outline" tint="green" />}
          onPress={() => setOpenSheet('export')}
        />
        <Divider />
        <Column>
          <SignOutButton />
          <Button
            label="Delete my data"
            variant="destructive"
            icon="trash-outline"
            onPress={() => setOpenSheet('delete')}
          />
        </Column>
      </SettingsCard>
      <Presence>{openSheet === 'export' && <ExportSheet onClose={closeSheet} />}</Presence>
      <Presence>{openSheet === 'delete' && <DeleteDataSheet onClose={closeSheet} />}</Presence>
    </>
  );
}
