import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"

import { CanvasPanel } from "./canvas-panel"
import { useCatalogPresentation } from "./use-catalog-presentation"

/** Points to the Catalog button, or to the catalog itself when it is docked. */
export function EmptyCanvasHint(): ReactElement {
  const isDockShown = useCatalogPresentation() === "dock"
  return (
    <CanvasPanel
      title="An empty lot"
      subtitle={
        isDockShown
          ? "Pick your first component from the catalog."
          : "Tap + to open the catalog and pick your first component."
      }
      leading={isDockShown && <Icon name="arrow-left" size={24} />}
      trailing={
        !isDockShown && (
          <View className="w-8.5 items-center self-end">
            <Icon name="arrow-down" size={24} />
          </View>
        )
      }
    />
  )
}
