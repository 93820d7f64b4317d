import { useMutation } from '@tanstack/react-query';

import { fetchDataExportJson, fetchWordbookCsv } from '@/api/export';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useUserScope } from '@/hooks/useUserScope';

const EXPORT_FORMATS = {
  data: { extension: 'json', fetchText: fetchDataExportJson },
  wordbook: { extension: 'csv', fetchText: fetchWordbookCsv },
} as const;

type ExportName = keyof typeof EXPORT_FORMATS;

interface DataExport {
  startExport(exportName: ExportName): void;
  pendingExportName: ExportName | null;
  error: Error | null;
}

export function useDataExport(): DataExport {
  const { fileSharing } = useServices();
  const { api, sync } = useUserScope();
  const today = useToday();

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(exportName: ExportName) {
      const { extension, fetchText } = EXPORT_FORMATS[exportName];
      // The server builds the file, so it must have this device's edits first.
      await sync.syncNow();
      const text = await fetchText(api);
      await fileSharing.shareFile({ baseName: `offcuff-${exportName}-${today}`, extension, text });
    },
  });

  return { startExport: mutate, pendingExportName: isPending ? variables : null, error };
}
