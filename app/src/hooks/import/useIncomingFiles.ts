import { useEffect } from "react";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { startImport } from "@/services/import/import-session";

/** Opens the import preview on the Archive tab for each file that another app hands over. */
export function useIncomingFiles(): void {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      context.platform.incomingFiles.subscribe((file) => {
        const params = { importId: startImport(context, [file], "gpx") };
        navigation.navigate("ArchiveTab", { screen: "ImportPreview", params, initial: false });
      }),
    [context, navigation],
  );
}
