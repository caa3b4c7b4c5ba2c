import { useSetAtom } from "jotai";
import { useCallback } from "react";

import { toastAtom } from "@/atoms/toast-atom";

/** Returns a function that shows `message` for a few seconds. */
export function useToast(): (message: string) => void {
  const setToast = useSetAtom(toastAtom);
  return useCallback((message) => setToast({ message }), [setToast]);
}
