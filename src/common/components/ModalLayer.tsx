import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const ModalCountContext = createContext<
  ((update: (modalCount: number) => number) => void) | null
>(null);

/** Hosts dialogs, and hides `children` from TalkBack while one is open. */
export function ModalLayer({ children }: { children: ReactNode }): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          aria-hidden={modalCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </ModalCountContext>
  );
}

/** Counts the calling component as an open modal while it is mounted. */
export function useModalLayer(): void {
  const setModalCount = use(ModalCountContext);
  useEffect(() => {
    setModalCount?.((modalCount) => modalCount + 1);
    return () => setModalCount?.((modalCount) => modalCount - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
