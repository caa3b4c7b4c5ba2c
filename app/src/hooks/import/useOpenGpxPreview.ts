import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { wrapFileContent, type FileContent } from "@/services/import/file-content";
import { startImport } from "@/services/import/import-session";

/** Returns a function that opens the import preview for the GPX of a community report, whose title is `file.name`. */
export function useOpenGpxPreview(): (file: FileContent) => void {
  const context = useServiceContext();
  const navigation = useAppNavigation();
  return (file) => {
    const importId = startImport(context, [wrapFileContent(context.platform.cache, file)], "community");
    navigation.navigate("ImportPreview", { importId });
  };
}
