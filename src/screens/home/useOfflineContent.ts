import type { Dashboard } from '@/api/coach';
import { useOfflineDownloads } from '@/hooks/useOfflineDownloads';
import { useWritingPromptsQuery } from '@/hooks/useWritingPromptsQuery';

/** Stores the articles and prompts that Home leads to, so that they open without a connection. */
export function useOfflineContent(dashboard: Dashboard | undefined): void {
  useOfflineDownloads(dashboard?.newestArticleIds);
  useWritingPromptsQuery();
}
