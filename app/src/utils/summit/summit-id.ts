import { deriveId } from "@/utils/record/ids";

export function getSummitId(osmId: string): string {
  return deriveId("summit", osmId);
}
