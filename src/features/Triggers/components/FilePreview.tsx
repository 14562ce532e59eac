import { Image } from "expo-image";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { IconTile } from "@/common/components/IconTile";
import { useServices } from "@/common/services/useServices";
import { SPACING } from "@/common/theme/metrics";
import { createStylesHook, useColors } from "@/common/theme/useTheme";
import { formatFileSize } from "@/common/utils/formatFileSize";

import type { FileContent } from "../domain/models";
import { CONTENT_ICONS } from "./contentIcons";

interface FilePreviewProps {
  content: FileContent;
}

/** An image or the first page of a PDF, else an icon; then the name and size. */
export function FilePreview({ content }: FilePreviewProps): ReactNode {
  const { i18n } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={[styles.frame, content.kind !== "file" && styles.tallFrame]}>
        <Thumbnail key={content.filePath} content={content} />
      </View>
      <View style={styles.caption}>
        <AppText variant="strong" numberOfLines={2}>
          {content.fileName}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatFileSize(content.sizeBytes, i18n.language)}
        </AppText>
      </View>
    </Card>
  );
}

function Thumbnail({ content }: FilePreviewProps): ReactNode {
  const { kind, filePath, fileName } = content;
  const { platform, entryFiles } = useServices();
  const styles = useStyles();
  const colors = useColors();
  // Undefined while loading; null when the file has no thumbnail.
  const [thumbnailUri, setThumbnailUri] = useState<string | null>();
  useEffect(() => {
    if (kind === "file") return;
    platform.thumbnails
      .getThumbnailUri(entryFiles.getFileUri(filePath), kind)
      .then(setThumbnailUri, () => setThumbnailUri(null));
  }, [platform, entryFiles, kind, filePath]);

  if (kind === "file" || thumbnailUri === null)
    return <IconTile name={CONTENT_ICONS[kind]} size={72} />;
  if (thumbnailUri === undefined)
    return <ActivityIndicator aria-hidden color={colors.primary} />;
  return (
    <Image
      accessible
      accessibilityLabel={fileName}
      source={{ uri: thumbnailUri }}
      contentFit="contain"
      cachePolicy="memory"
      onError={() => setThumbnailUri(null)}
      style={styles.image}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: 128,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.cardOutline,
  },
  tallFrame: { height: 220 },
  image: { width: "100%", height: "100%" },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
