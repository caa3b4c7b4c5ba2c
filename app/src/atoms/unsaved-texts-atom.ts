import { atom } from "jotai";

/** Typed text that is not in the database yet, by record id. After a failed save it outlives its field. */
export const unsavedTextsAtom = atom<Record<string, string | undefined>>({});
