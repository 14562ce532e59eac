import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "../filePicker";

export function createAndroidFilePicker(): FilePicker {
  return {
    pickFile: async (mimeTypes) => {
      // No copy is made, so a file over a size limit is refused at once.
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        copyToCacheDirectory: false,
      });
      const asset = assets?.[0];
      return asset
        ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? null }
        : null;
    },
  };
}
