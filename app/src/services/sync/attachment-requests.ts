/** A device that finds an attachment missing or damaged leaves a request, and any device that has it uploads it again. */
import type { CloudStore } from "@/platform/cloud-store";
import type { RecordKey } from "@/types/sync";
import { encodeJsonFile } from "@/utils/sync/json-file";
import { idSchema } from "@/utils/sync/record-schemas";

const REQUEST_DIRECTORY = "requests";

export interface AttachmentRequest extends RecordKey {
  requestedAt: number;
}

export async function listRequests(cloud: CloudStore): Promise<AttachmentRequest[]> {
  return (await cloud.list(REQUEST_DIRECTORY)).flatMap(({ name, modifiedAt }) => {
    const [, type, id] = /^(\w+)-(.+)\.json$/.exec(name) ?? [];
    const isRequest = (type === "hike" || type === "photo") && idSchema.safeParse(id).success;
    return isRequest ? { type, id, requestedAt: modifiedAt } : [];
  });
}

export function writeRequest(cloud: CloudStore, key: RecordKey): Promise<void> {
  return cloud.write(getRequestPath(key), encodeJsonFile("{}"));
}

export function deleteRequest(cloud: CloudStore, key: RecordKey): Promise<void> {
  return cloud.delete(getRequestPath(key));
}

function getRequestPath({ type, id }: RecordKey): string {
  return `${REQUEST_DIRECTORY}/${type}-${id}.json`;
}
