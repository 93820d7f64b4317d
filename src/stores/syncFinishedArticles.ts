import type { RecordStore } from '@/sync/recordStore';

import type { ReadingStore } from './readingStore';

/**
 * Reports each article that this device has finished or will finish, so that the Coach does not
 * suggest it. A report that fails to be stored is made again at the next change or launch.
 */
export function syncFinishedArticles(reading: ReadingStore, records: RecordStore): void {
  function reportArticles(): void {
    const reportedArticles = records.store.getState().records.finishedArticle;
    const positions = reading.state
      .getState()
      .positions.filter(
        ({ articleId, isFinished }) => isFinished && !reportedArticles.has(articleId),
      );
    if (positions.length > 0) {
      records
        .editRecords((writeRecord) =>
          positions.forEach(({ articleId }) =>
            writeRecord({ type: 'finishedArticle', id: articleId, data: {} }),
          ),
        )
        .catch(() => undefined);
    }
  }

  reportArticles();
  reading.state.subscribe(reportArticles);
}
