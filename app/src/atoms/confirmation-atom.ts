import { atom } from "jotai";

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export const confirmationAtom = atom<Confirmation | null>(null);
