import { atom } from "jotai";

/** An object, so that showing the same message twice restarts its timer. */
export const toastAtom = atom<{ message: string } | null>(null);
