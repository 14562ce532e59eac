import { Paths } from "expo-file-system";
import { ShareIntentModule } from "expo-share-intent";

import { joinUri } from "../fileSystem";
import type { SharedContent, ShareReceiver } from "../shareReceiver";

const CACHED_COPY_PATH = /\/(expo-share-intent\/[\da-f-]{36}\/[^/]+)$/;

interface NativeFile {
  contentUri: string;
  filePath: string | null;
  fileName: string;
  mimeType: string;
}

/** The value of `onChange` on Android, which the library types as a string. */
interface NativeShare {
  files?: NativeFile[] | null;
  text?: string | null;
}

/**
 * `filePath` is the unencoded path of the library's cached copy, if it made one.
 * Otherwise it is the path of the sender's URI, which can name a file of this
 * app, so no other path is accepted.
 */
function getReadableUri({ contentUri, filePath }: NativeFile): string | null {
  const relativePath = CACHED_COPY_PATH.exec(filePath ?? "")?.[1];
  if (relativePath && !relativePath.endsWith("/.."))
    return joinUri(Paths.cache.uri, relativePath);
  return contentUri.startsWith("content://") ? contentUri : null;
}

function getSharedContent({ files, text }: NativeShare): SharedContent {
  if (!files?.length)
    return text ? { kind: "text", text } : { kind: "unreadable" };
  const readableFiles = files.flatMap((file) => {
    const uri = getReadableUri(file);
    return uri ? [{ uri, name: file.fileName, mimeType: file.mimeType }] : [];
  });
  return readableFiles.length === files.length
    ? { kind: "files", files: readableFiles }
    : { kind: "unreadable" };
}

export function createAndroidShareReceiver(): ShareReceiver {
  // A restored Activity receives its share before any screen can subscribe.
  const pendingContents: SharedContent[] = [];
  let currentListener: ((content: SharedContent) => void) | null = null;
  const deliverContent = (content: SharedContent): void => {
    if (currentListener) currentListener(content);
    else pendingContents.push(content);
  };

  ShareIntentModule?.addListener("onChange", ({ value }) =>
    deliverContent(getSharedContent(value as NativeShare)),
  );
  ShareIntentModule?.addListener("onError", ({ value }) => {
    // After a failed copy, `onChange` still delivers the content URI.
    if (!value.includes("absoluteFilePath"))
      deliverContent({ kind: "unreadable" });
  });

  return {
    onContentShared: (listener) => {
      if (!ShareIntentModule)
        throw new Error("ShareIntentModule is not linked");
      currentListener = listener;
      for (const content of pendingContents.splice(0)) listener(content);
      // Emits the share that launched the Activity, if there is one.
      ShareIntentModule.getShareIntent("");
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
