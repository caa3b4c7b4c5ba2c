import { useAppNavigation } from "@/hooks/app/useAppNavigation";

import { usePickFiles } from "./usePickFiles";

/** Returns a function that lets the user pick GPX or zip files and opens their preview. */
export function useImportGpx(): () => void {
  const navigation = useAppNavigation();
  return usePickFiles((importId) => navigation.navigate("ImportPreview", { importId }));
}
