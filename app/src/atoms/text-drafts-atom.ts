import { atom } from "jotai";

import type { TextDraft } from "@/utils/record/text-draft";

/** The text that the user is typing, by record id. After a failed save a draft outlives its field. */
export const textDraftsAtom = atom<Record<string, TextDraft | undefined>>({});
