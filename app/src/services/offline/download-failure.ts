import { ApiError, ConnectionError } from "@/api/request";
import { CoverageError } from "@/api/tiles";
import type { DownloadFailure } from "@/types/offline";

/** An error that no request threw comes from the file system or the database. */
export function toDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof ConnectionError) return "connection";
  if (error instanceof ApiError) return "server";
  return error instanceof CoverageError ? "coverage" : "storage";
}
