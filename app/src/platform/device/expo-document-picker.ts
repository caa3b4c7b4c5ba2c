import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "@/platform/external-files";

import { createExternalFile } from "./expo-external-file";

export const expoDocumentPicker: DocumentPicker = {
  async pickFiles({ isMultiple }) {
    // Providers report GPX under many MIME types, so a filter would disable valid files.
    const { assets } = await getDocumentAsync({ type: "*/*", multiple: isMultiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => createExternalFile({ uri, name, isTemporaryCopy: true }));
  },
};
