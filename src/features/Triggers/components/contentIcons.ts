import type { IconName } from "@/common/components/Icon";
import type { OverlayIcon } from "@/platform/overlayModel";

export const CONTENT_ICONS: Record<OverlayIcon, IconName> = {
  text: "text-short",
  template: "form-textbox",
  entries: "layers-outline",
  link: "link-variant",
  image: "image-outline",
  pdf: "file-pdf-box",
  file: "file-outline",
};
