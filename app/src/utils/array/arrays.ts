/** The first item with the lowest value. `items` must not be empty. */
export function findMinimum<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** The half-open index range of each run of equal `values`. */
export function findRuns(values: unknown[]): { startIdx: number; endIdx: number }[] {
  const runs = [];
  let startIdx = 0;
  for (let endIdx = 1; endIdx <= values.length; endIdx++) {
    if (endIdx < values.length && values[endIdx] === values[startIdx]) continue;
    runs.push({ startIdx, endIdx });
    startIdx = endIdx;
  }
  return runs;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumValues(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * batchSize, (index + 1) * batchSize));
}
