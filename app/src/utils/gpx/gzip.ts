import { Gunzip } from "fflate";

import { MAX_GPX_SIZE_BYTES } from "@/constants/limits";
import { concatenateBytes } from "@/utils/array/arrays";

import { GpxError } from "./gpx-error";

/** DEFLATE expands at most about 1,000-fold, so one step yields at most about 8 MB. */
const STEP_SIZE_BYTES = 8 * 1024;

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Awaits `onStep` between steps. Throws GpxError if the data is damaged or exceeds MAX_GPX_SIZE_BYTES. */
export async function decompressGzip(bytes: Uint8Array, onStep: () => Promise<void> | void): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const stream = new Gunzip((data) => {
    chunks.push(data);
    sizeBytes += data.length;
  });
  for (let offset = 0; offset < bytes.length; offset += STEP_SIZE_BYTES) {
    try {
      stream.push(bytes.subarray(offset, offset + STEP_SIZE_BYTES), offset + STEP_SIZE_BYTES >= bytes.length);
    } catch {
      throw new GpxError("unreadable");
    }
    if (sizeBytes > MAX_GPX_SIZE_BYTES) throw new GpxError("tooLarge");
    await onStep();
  }
  return concatenateBytes(chunks);
}
