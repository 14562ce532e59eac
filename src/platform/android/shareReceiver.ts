import { Paths } from "expo-file-system";
import {
  parseShareIntent,
  type ShareIntent,
  ShareIntentModule,
} from "expo-share-intent";

import { joinUri } from "../fileSystem";
import type { SharedContent, ShareReceiver } from "../shareReceiver";

const CACHED_COPY_PATH = /\/(expo-share-intent\/[\da-f-]{36}\/[^/]+)$/;

/**
 * The library reports its cached copy as an unencoded path. A sender can also
 * name a `file://` path of this app, so no other path is accepted.
 */
function getReadableUri(path: string): string | null {
  if (path.startsWith("content://")) return path;
  const relativePath = CACHED_COPY_PATH.exec(path)?.[1];
  return relativePath && !relativePath.endsWith("/..")
    ? joinUri(Paths.cache.uri, relativePath)
    : null;
}

function getSharedContent({ files, text }: ShareIntent): SharedContent {
  if (!files?.length)
    return text ? { kind: "text", text } : { kind: "unreadable" };
  const readableFiles = files.flatMap(({ path, fileName, mimeType }) => {
    const uri = getReadableUri(path);
    return uri ? [{ uri, name: fileName, mimeType }] : [];
  });
  return readableFiles.length === files.length
    ? { kind: "files", files: readableFiles }
    : { kind: "unreadable" };
}

export function createAndroidShareReceiver(): ShareReceiver {
  return {
    onContentShared: (listener) => {
      if (!ShareIntentModule)
        throw new Error("ShareIntentModule is not linked");
      const subscriptions = [
        ShareIntentModule.addListener("onChange", ({ value }) =>
          listener(getSharedContent(parseShareIntent(value, {}))),
        ),
        ShareIntentModule.addListener("onError", () =>
          listener({ kind: "unreadable" }),
        ),
      ];
      // Emits the share that launched the Activity, if there is one.
      ShareIntentModule.getShareIntent("");
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
