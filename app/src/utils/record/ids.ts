import uuid from "react-native-uuid";
// The v5 of react-native-uuid does not follow RFC 9562: it takes the hash's hex digits for its bytes.
import { v5 as createNameBasedUuid } from "uuid";

/** Part of the stored data format: a different namespace would give every derived record a second id. */
const ID_NAMESPACE = "7c1f5a0e-3b6d-4c59-9a42-d08e6f21b7c3";

export function createRandomId(): string {
  return uuid.v4();
}

/** A UUID v5 of `keyParts`, so that two devices derive the same id for the same record. */
export function deriveId(...keyParts: string[]): string {
  return createNameBasedUuid(keyParts.join(":"), ID_NAMESPACE);
}
