import pLimit from "p-limit";

/** Android allows five requests per host and iOS six; one stays free for health checks and routing. */
const MAX_CONCURRENT_TRANSFERS = 4;

/** After a failure no further transfer starts, and the error is thrown once the running ones have ended. */
export async function runTransfers<Item>(items: Item[], transferItem: (item: Item) => Promise<void>): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_TRANSFERS);
  const errors: unknown[] = [];

  async function runTransfer(item: Item): Promise<void> {
    if (errors.length === 0) await transferItem(item).catch((error) => errors.push(error));
  }

  await Promise.all(items.map((item) => limit(runTransfer, item)));
  if (errors.length > 0) throw errors[0];
}
