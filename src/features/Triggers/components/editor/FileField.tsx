import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { Button } from "@/common/components/Button";
import { IconTile } from "@/common/components/IconTile";
import { Notice } from "@/common/components/Notice";
import { useServices } from "@/common/services/useServices";
import { RADIUS, SPACING } from "@/common/theme/metrics";
import { createStylesHook } from "@/common/theme/useTheme";

import type { FileContent, FileKind } from "../../domain/models";
import type { FileError } from "../../services/entryFiles";
import { CONTENT_ICONS } from "../contentIcons";
import { FilePreview } from "../FilePreview";

const MIME_TYPES: Record<FileKind, string> = {
  image: "image/*",
  pdf: "application/pdf",
  file: "*/*",
};

interface FileFieldProps {
  kind: FileKind;
  content: FileContent | undefined;
  /** Shows an error while there is no `content`. */
  required: boolean;
  /** True from opening the picker until the file is in storage. */
  isLoading: boolean;
  onLoadingChange: (isLoading: boolean) => void;
  onChange: (content: FileContent) => void;
}

export function FileField({
  kind,
  content,
  required,
  isLoading,
  onLoadingChange,
  onChange,
}: FileFieldProps): ReactNode {
  const { t } = useTranslation(["editor", "triggers"]);
  const styles = useStyles();
  const { platform, entryFiles, feedback } = useServices();
  const [fileError, setFileError] = useState<FileError | null>(null);
  const errorMessage = fileError
    ? t(`triggers:fileErrors.${fileError}`)
    : required && !content && t("file.required");

  const pickFile = (): void =>
    feedback.runAction(async () => {
      onLoadingChange(true);
      setFileError(null);
      try {
        const file = await platform.filePicker.pickFile([MIME_TYPES[kind]]);
        if (!file) return;
        const result = await entryFiles.storeFile(file);
        if (result.status === "stored") onChange(result.content);
        else setFileError(result.status);
      } catch (error) {
        // The picker rejects when the provider cannot deliver the file.
        platform.crashReporter.reportError(error);
        setFileError("unreadable");
      } finally {
        onLoadingChange(false);
      }
    });

  return (
    <View style={styles.container}>
      {errorMessage && (
        <Notice tone="error" icon="alert-circle-outline" text={errorMessage} />
      )}
      {content ? (
        <>
          <FilePreview content={content} />
          <Button
            variant="tonal"
            icon="swap-horizontal"
            label={t("file.replace")}
            loading={isLoading}
            onPress={pickFile}
          />
        </>
      ) : (
        <View style={styles.placeholder}>
          <IconTile name={CONTENT_ICONS[kind]} size={64} />
          <AppText color="secondaryText" style={styles.hint}>
            {t("file.hint")}
          </AppText>
          <Button
            label={t(`file.choose.${kind}`)}
            loading={isLoading}
            onPress={pickFile}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.md },
  placeholder: {
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS.card,
    borderColor: colors.primary,
  },
  hint: { textAlign: "center" },
}));
