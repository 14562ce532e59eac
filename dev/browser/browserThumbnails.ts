import type { FileSystem } from "@/platform/fileSystem";
import type { Thumbnails } from "@/platform/thumbnails";

import { createBlobUrl } from "./browserFiles";

async function renderFirstPage(bytes: Uint8Array): Promise<string> {
  const { renderPageAsImage } = await import("unpdf");
  return renderPageAsImage(bytes, 1, { toDataURL: true });
}

export function createBrowserThumbnails(fileSystem: FileSystem): Thumbnails {
  return {
    getThumbnailUri: (uri, kind) => {
      const thumbnailUri =
        kind === "image"
          ? createBlobUrl(fileSystem, uri)
          : fileSystem.readBytes(uri).then(renderFirstPage);
      return thumbnailUri.catch(() => null);
    },
  };
}
