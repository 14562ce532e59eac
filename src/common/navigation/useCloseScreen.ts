import { useNavigation } from "@react-navigation/native";

/**
 * Returns an event handler that closes the calling screen. `goBack` alone closes
 * the top screen, which after a double tap is another one.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
