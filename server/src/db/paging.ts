interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/**
 * Returns the first `pageSize` of `rows`. Select one row more, whose presence shows that another
 * page follows. `getCursor` receives the last row of the page.
 */
export function createPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { rows: rows.slice(0, pageSize), nextCursor: lastRow ? getCursor(lastRow) : null };
}
