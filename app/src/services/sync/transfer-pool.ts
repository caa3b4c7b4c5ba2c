import pLimit from "p-limit";

const CONCURRENT_TRANSFER_COUNT = 4;

/** Records are published, or shown, after each batch of so many transfers. */
export const TRANSFER_BATCH_SIZE = 50;

/** After a failure no further transfer starts, and the error is thrown once the running ones have ended. */
export async function runTransfers<Item>(items: Item[], transferItem: (item: Item) => Promise<void>): Promise<void> {
  const limit = pLimit(CONCURRENT_TRANSFER_COUNT);
  const errors: unknown[] = [];

  async function runTransfer(item: Item): Promise<void> {
    if (errors.length === 0) await transferItem(item).catch((error) => errors.push(error));
  }

  await Promise.all(items.map((item) => limit(runTransfer, item)));
  if (errors.length > 0) throw errors[0];
}
