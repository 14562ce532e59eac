import type { Thumbnails } from "../thumbnails";
import { getTextExpanderModule } from "./textExpanderModule";

export function createAndroidThumbnails(): Thumbnails {
  const nativeModule = getTextExpanderModule();

  return {
    getThumbnailUri: async (uri, kind) => {
      if (kind === "pdf") return nativeModule.renderPdfThumbnail(uri);
      // expo-image downsamples to the size of its view, so an image file
      // serves as its own thumbnail.
      return (await nativeModule.canDecodeImage(uri)) ? uri : null;
    },
  };
}
