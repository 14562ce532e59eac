/**
 * View models of the overlays. Kotlin draws them over other apps, and React
 * draws them inside the app. All text arrives translated.
 */

/** Colors as `#rrggbb`. */
export interface OverlayColors {
  background: string;
  surface: string;
  cardOutline: string;
  inputOutline: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
}

export type OverlayIcon =
  "text" | "template" | "entries" | "link" | "image" | "pdf" | "file";

export interface OverlayItem {
  id: string;
  title: string;
  /** Empty when the item has no second line. */
  subtitle: string;
  icon: OverlayIcon;
  /** Draws `title` in the keyword style: bold, monospace, primary color. */
  isKeyword: boolean;
  highlighted: boolean;
}

export interface OverlayField {
  label: string;
  value: string;
  /** Empty for a text field; otherwise `value` is the selected choice. */
  choices: string[];
}

interface BaseOverlay {
  requestId: number;
  colors: OverlayColors;
  /** A list with an empty `title` has no header and no close button. */
  title: string;
  subtitle: string;
  /** The text of the Cancel button, or the label of the close button. */
  dismissLabel: string;
}

/** The suggestion panel or the entry picker. It never takes input focus. */
export interface ListOverlay extends BaseOverlay {
  kind: "list";
  orientation: "horizontal" | "vertical";
  items: OverlayItem[];
}

/**
 * The prompt form or the helper. The helper has one multiline field, which
 * emits field events and accepts edits like a field of another app.
 */
export interface FormOverlay extends BaseOverlay {
  kind: "prompts" | "helper";
  fields: OverlayField[];
  confirmLabel: string;
}

export type OverlayModel = ListOverlay | FormOverlay;
export type OverlayKind = OverlayModel["kind"];

/**
 * `dismiss` also reports a close by the system: Back, screen off, service
 * unbind, or the user leaving the app under a prompt form. `values` holds the
 * form's field values in order, and is empty for a list.
 */
export type OverlayAction = { requestId: number } & (
  | { type: "select"; itemId: string }
  | { type: "confirm"; values: string[] }
  | { type: "dismiss"; values: string[] }
);
