export function sumBy<Row>(rows: readonly Row[], getValue: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

export function sumPoints(rows: readonly { points: number }[]): number {
  return sumBy(rows, ({ points }) => points);
}
