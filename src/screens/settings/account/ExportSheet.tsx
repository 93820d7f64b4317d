import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { ErrorNotice } from '@/components/Notice';
import { RowContent } from '@/components/RowContent';
import { Sheet } from '@/components/Sheet';
import { useColor } from '@/theme/theme';

import { useDataExport } from './useDataExport';

const EXPORT_OPTIONS = [
  {
    exportName: 'data',
    title: 'All my data',
    subtitle: 'Your whole account, as a JSON file',
    leading: <IconBox icon="archive-outline" tint="blue" />,
  },
  {
    exportName: 'wordbook',
    title: 'My wordbook',
    subtitle: 'A CSV file for Anki or a spreadsheet',
    leading: <IconBox icon="bookmark-outline" tint="gold" />,
  },
] as const;

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { startExport, pendingExportName, error } = useDataExport();
  const spinnerColor = useColor('text');

  const footer = (
    <>
      {error && <ErrorNotice error={error} />}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet title="Export my data" footer={footer} onClose={onClose}>
      {EXPORT_OPTIONS.map(({ exportName, ...rowProps }) => {
        const isPending = exportName === pendingExportName;
        return (
          <PressableCard
            key={exportName}
            variant="tile"
            aria-busy={isPending}
            disabled={pendingExportName !== null}
            onPress={() => startExport(exportName)}
          >
            <RowContent
              {...rowProps}
              trailing={
                isPending ? (
                  <ActivityIndicator color={spinnerColor} />
                ) : (
                  <Icon name="share-outline" />
                )
              }
            />
          </PressableCard>
        );
      })}
    </Sheet>
  );
}
