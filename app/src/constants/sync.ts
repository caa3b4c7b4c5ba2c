/** The first two bound the upload after one edit, and the time for which parsing a file blocks the screen. */
export const RECORD_FILE_LIMITS = {
  targetJsonLength: 128 * 1024,
  maxRecordCount: 200,
  /** Smaller files are folded into the next new one, so that the number of files does not grow with the edits. */
  minSizeBytes: 32 * 1024,
};

/** So many records take a few frames on a phone, which has no JIT compiler. */
export const RECORDS_PER_TRANSACTION = 20;

/** Records are published, or shown, after each batch of so many transfers. */
export const TRANSFER_BATCH_SIZE = 50;
