import { disciplines } from "@housewright/domain/catalog"
import type { ReactElement } from "react"
import { View } from "react-native"

import { DisciplineVisibilityRow } from "@/components/build/discipline-visibility-row"
import { Button } from "@/components/ui/button"
import { IconTile } from "@/components/ui/icon-tile"
import { SectionLabel } from "@/components/ui/section-label"
import { Sheet } from "@/components/ui/sheet"
import { SwitchRow } from "@/components/ui/switch-row"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useCanvasView } from "@/hooks/use-stores"

export function ViewOptionsScreen(): ReactElement {
  const isXray = useCanvasView((view) => view.isXray)
  const setViewOptions = useCanvasView((view) => view.setViewOptions)
  const closeRoute = useCloseRoute()

  return (
    <Sheet
      title="View"
      footer={
        <>
          <Button
            variant="secondary"
            label="Show all"
            className="flex-1"
            onPress={() => setViewOptions({ hiddenDisciplineIds: [], isolatedDisciplineId: null })}
          />
          <Button label="Done" className="flex-1" onPress={closeRoute} />
        </>
      }
    >
      <SwitchRow
        title="X-ray"
        subtitle="See through the walls in 3D"
        leading={<IconTile name="codepen" />}
        value={isXray}
        hasDivider={false}
        onChange={(value) => setViewOptions({ isXray: value })}
      />
      <View>
        <SectionLabel label="Disciplines" className="pt-3 pb-1" />
        {disciplines.map((discipline) => (
          <DisciplineVisibilityRow key={discipline.id} discipline={discipline} />
        ))}
      </View>
    </Sheet>
  )
}
