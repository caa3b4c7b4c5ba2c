import type { ServiceContext } from "@/services/context";

export const TEMPORARY_ROOT_DIRECTORY = "temporary";

/** The cache directory of one import, export, backup or restore. */
export function getTemporaryDirectory(taskId: string): string {
  return `${TEMPORARY_ROOT_DIRECTORY}/${taskId}`;
}

export function deleteTemporaryDirectory(context: ServiceContext, taskId: string): Promise<void> {
  return deleteCacheDirectory(context, getTemporaryDirectory(taskId));
}

/** At launch, deletes the shared exports and the interrupted imports of earlier runs. */
export function startTemporaryFileCleanup(context: ServiceContext): () => void {
  void deleteCacheDirectory(context, TEMPORARY_ROOT_DIRECTORY);
  return () => {};
}

/** A failure is ignored: the next launch tries again, and the system purges the cache when it needs space. */
function deleteCacheDirectory({ platform }: ServiceContext, path: string): Promise<void> {
  return platform.cache.deleteDirectory(path).catch(() => {});
}
