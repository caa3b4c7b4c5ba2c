import type { Ascent, Collection, CollectionMember, Hike, Photo, PlannedRoute, Summit } from "./records";

/** A record or tombstone with its type, as record files hold it. */
export type RecordEntry =
  | { type: "hike"; record: Hike }
  | { type: "photo"; record: Photo }
  | { type: "route"; record: PlannedRoute }
  | { type: "collection"; record: Collection }
  | { type: "collectionMember"; record: CollectionMember }
  | { type: "summit"; record: Summit }
  | { type: "ascent"; record: Ascent };

export type RecordType = RecordEntry["type"];

export interface RecordKey {
  type: RecordType;
  id: string;
}
