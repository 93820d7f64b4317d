/** Returns the row of a query that cannot be empty, such as an insert with `returning`. */
export function requireFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('expected the query to return a row, received 0 rows');
  }
  return row;
}
