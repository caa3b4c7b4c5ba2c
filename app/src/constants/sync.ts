/** The first two bound the upload after one edit, and the time for which parsing a file blocks the screen. */
export const RECORD_FILE_LIMITS = {
  targetJsonLength: 128 * 1024,
  maxRecordCount: 200,
  /** Smaller files are folded into the next new one, so that the number of files does not grow with the edits. */
  minSizeBytes: 32 * 1024,
};
