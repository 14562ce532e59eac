import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";

interface DeleteButtonProps {
  label: string;
  onPress: () => void;
}

/** Sits at the bottom of an editor, however short its content. */
export function DeleteButton(props: DeleteButtonProps): ReactNode {
  return (
    <Button
      {...props}
      destructive
      variant="text"
      icon="trash-can-outline"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: "auto", alignSelf: "center" },
});
