import { STORAGE_RESERVE_BYTES } from "@/constants/limits";
import type { ServiceContext } from "@/services/context";

/** Throws unless `sizeBytes` more still leave the storage that a recording needs. */
export async function checkStorageReserve({ platform }: ServiceContext, sizeBytes: number): Promise<void> {
  if ((await platform.documents.getFreeBytes()) - sizeBytes < STORAGE_RESERVE_BYTES) {
    throw new Error(`sizeBytes ${sizeBytes} would leave fewer than ${STORAGE_RESERVE_BYTES} free bytes.`);
  }
}
