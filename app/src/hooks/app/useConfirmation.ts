import { useSetAtom } from "jotai";

import { confirmationAtom, type Confirmation } from "@/atoms/confirmation-atom";

/** Returns a function that asks the user in a dialog and calls `onConfirm` if they agree. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  return useSetAtom(confirmationAtom);
}
