import { useNavigation } from "@react-navigation/native"

/** Returns a function that closes the current route. Calling it again leaves the route below open. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation()
  return () => {
    if (navigation.isFocused()) navigation.goBack()
  }
}
