/** The envelope of every JSON file in the cloud and in a backup. */
import { crc32 } from "@exodus/bytes/crc.js";
import { TextDecoder } from "@exodus/bytes/encoding.js";
import { z } from "zod";

const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int().min(1) });

/** The file was written by a later version of the app. */
export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion ${formatVersion} exceeds the supported version ${FORMAT_VERSION}.`);
  }
}

/** `contentJson` must be the output of JSON.stringify. */
export function encodeJsonFile(contentJson: string): Uint8Array {
  const checksum = calculateChecksum(contentJson);
  return new TextEncoder().encode(
    `{"formatVersion":${FORMAT_VERSION},"checksum":${checksum},"content":${contentJson}}`,
  );
}

/** Returns null if the file is truncated, corrupt or fails `contentSchema`. Throws NewerFormatError. */
export function decodeJsonFile<Content>(bytes: Uint8Array, contentSchema: z.ZodType<Content>): Content | null {
  try {
    const file = JSON.parse(new TextDecoder().decode(bytes));
    const { formatVersion } = versionSchema.parse(file);
    if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
    return file.checksum === calculateChecksum(JSON.stringify(file.content)) ? contentSchema.parse(file.content) : null;
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    return null;
  }
}

function calculateChecksum(text: string): number {
  return crc32(new TextEncoder().encode(text));
}
