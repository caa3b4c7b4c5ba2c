import type { ServiceContext } from "@/services/context";

const ROOT_DIRECTORY = "gpx";

/** The cache directory of one import or export. */
export function getTemporaryDirectory(taskId: string): string {
  return `${ROOT_DIRECTORY}/${taskId}`;
}

export function deleteTemporaryDirectory(context: ServiceContext, taskId: string): Promise<void> {
  return deleteCacheDirectory(context, getTemporaryDirectory(taskId));
}

/** At launch, deletes the shared exports and the interrupted imports of earlier runs. */
export function startTemporaryFileCleanup(context: ServiceContext): () => void {
  void deleteCacheDirectory(context, ROOT_DIRECTORY);
  return () => {};
}

/** A failure is ignored: the next launch tries again, and the system purges the cache when it needs space. */
function deleteCacheDirectory({ platform }: ServiceContext, path: string): Promise<void> {
  return platform.cache.deleteDirectory(path).catch(() => {});
}
