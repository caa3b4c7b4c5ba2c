import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { modalCountAtom } from "@/atoms/modal-count-atom";

/** Counts the calling component in `modalCountAtom` while it is mounted. */
export function useModalRegistration(): void {
  const setModalCount = useSetAtom(modalCountAtom);
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
}
