// Keeps a statement far below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    batches.push(rows.slice(index, index + BATCH_SIZE));
  }
  return batches;
}
