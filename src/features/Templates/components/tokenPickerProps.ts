import type { TokenSegment } from "../domain/segments";

/** The parent unmounts the picker after either call. */
export interface TokenPickerProps {
  onInsert: (token: TokenSegment) => void;
  onClose: () => void;
}
