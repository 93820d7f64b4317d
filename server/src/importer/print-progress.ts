import type { ImportProgress, ImportResult } from './run-import';

type OutcomeCounts = Record<ImportResult['outcome'], number>;

/** Prints a line per item as the import proceeds, then the totals, which it also returns. */
export async function printProgress(
  progressEvents: AsyncIterable<ImportProgress>,
  printLine: (line: string) => void,
): Promise<OutcomeCounts> {
  const counts: OutcomeCounts = { imported: 0, updated: 0, unchanged: 0, skipped: 0, failed: 0 };
  for await (const { location, itemNumber, itemCount, result } of progressEvents) {
    counts[result.outcome] += 1;
    if (itemNumber === 1) {
      printLine(location);
    }
    const position = result.outcome === 'failed' ? '' : `  [${itemNumber}/${itemCount}] `;
    const cause = 'reason' in result ? ` (${result.reason}: ${result.detail})` : '';
    printLine(`${position}${result.outcome}: ${result.label}${cause}`);
  }
  const totals = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  printLine(totals.join(', '));
  return counts;
}
