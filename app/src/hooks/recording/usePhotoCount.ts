import { queryKeys } from "@/constants/query-keys";
import { listPhotosOfHike } from "@/db/photo-repository";
import { useRecordQuery } from "@/hooks/records/useRecordQuery";

export function usePhotoCount(hikeId: string): number {
  return useRecordQuery(queryKeys.photoCount(hikeId), (db) => listPhotosOfHike(db, hikeId).length).data ?? 0;
}
