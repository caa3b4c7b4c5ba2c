import { Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import { i18next } from "@/i18n";
import type { ExternalFile, IncomingFiles } from "@/platform/external-files";

import { createExternalFile } from "./expo-external-file";

/** The end of a URI, unless that is an Android provider's opaque id. */
const FILE_NAME_PATTERN = /[^/:]+\.[a-z]{2,4}$/i;

/** Receives the URLs of the intent filters and document types in app.json. */
export class LinkingIncomingFiles implements IncomingFiles {
  private handledLaunchUrl: string | null = null;

  subscribe(listener: (file: ExternalFile) => void): () => void {
    function handleUrl(url: string | null): void {
      const file = url === null ? null : findFile(url);
      if (file) listener(file);
    }

    // On Android the process can outlive its activity, and each new activity has its own launch URL.
    void Linking.getInitialURL().then((url) => {
      if (url !== this.handledLaunchUrl) handleUrl(url);
      this.handledLaunchUrl = url;
    });
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }
}

function findFile(uri: string): ExternalFile | null {
  // With LSSupportsOpeningDocumentsInPlace off, iOS copies the document to the app's Inbox. Android grants a content URI.
  const isInboxCopy = Platform.OS === "ios";
  if (!uri.startsWith(isInboxCopy ? "file://" : "content://")) return null;
  const name = FILE_NAME_PATTERN.exec(Paths.basename(uri))?.[0] ?? i18next.t("gpx.unnamedFile");
  return createExternalFile({ uri, name, isTemporaryCopy: isInboxCopy });
}
