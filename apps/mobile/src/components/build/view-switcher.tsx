import type { ReactElement } from "react"

import { useActiveTool } from "@/components/canvas/use-active-tool"
import { useSceneView } from "@/components/canvas/use-scene-view"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { SegmentedControl } from "@/components/ui/segmented-control"
import type { Option } from "@/components/ui/single-choice"
import { Text } from "@/components/ui/text"
import { useAppNavigation } from "@/hooks/use-app-navigation"
import { useHaptics } from "@/hooks/use-haptics"
import { useCanvasView } from "@/hooks/use-stores"
import type { ViewOptions } from "@/stores/canvas-view-store"

import { FloatingRegion } from "./floating-region"
import { formatStorey } from "./storey-labels"

const VIEW_MODE_OPTIONS: readonly Option<ViewOptions["viewMode"]>[] = [
  { value: "plan", label: "Plan" },
  { value: "isometric", label: "3D" },
]

/** The storey pill and the Plan/3D switch. */
export function ViewSwitcher(): ReactElement {
  const navigation = useAppNavigation()
  const tool = useActiveTool()
  const setTool = useCanvasView((view) => view.setTool)
  const setViewOptions = useCanvasView((view) => view.setViewOptions)
  const playHaptic = useHaptics()
  const { viewMode, storey } = useSceneView()

  function changeViewMode(nextViewMode: ViewOptions["viewMode"]): void {
    if (tool.type === "placing" && nextViewMode !== "plan") setTool({ type: "idle" })
    const followsSelection =
      viewMode === "isometric" && nextViewMode === "plan" && "component" in tool
    setViewOptions({
      viewMode: nextViewMode,
      ...(followsSelection && { storey: tool.component.storey }),
    })
    playHaptic("light")
  }

  return (
    <FloatingRegion className="flex-row items-center justify-between gap-2 px-4 py-2">
      <Pressable
        accessibilityLabel={formatStorey(storey)}
        accessibilityHint="Changes the storey"
        className="min-h-11 shrink flex-row items-center gap-2 rounded-full border border-border bg-floating px-3"
        onPress={() => navigation.navigate("StoreyPicker")}
      >
        <Icon name="layers" size={17} />
        <Text numberOfLines={1} className="shrink font-semibold text-sm">
          {formatStorey(storey)}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <SegmentedControl
        isCompact
        accessibilityLabel="View"
        className="-my-px border border-border"
        options={VIEW_MODE_OPTIONS}
        value={viewMode}
        onChange={changeViewMode}
      />
    </FloatingRegion>
  )
}
