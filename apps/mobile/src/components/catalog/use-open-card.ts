import type { ItemId } from "@housewright/domain/catalog"
import { Keyboard } from "react-native"

import { useAppNavigation } from "@/hooks/use-app-navigation"

export function useOpenCard(): (itemId: ItemId) => void {
  const navigation = useAppNavigation()
  return (itemId) => {
    Keyboard.dismiss()
    navigation.navigate("EngineeringCard", { itemId })
  }
}
