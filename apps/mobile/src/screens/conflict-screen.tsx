import { findConflictDetails } from "@housewright/domain/commands"
import type { ReactElement } from "react"

import { ConflictOptions } from "@/components/conflict/conflict-options"
import { ConflictPager } from "@/components/conflict/conflict-pager"
import { ConflictPicture } from "@/components/conflict/conflict-picture"
import { ConflictSummary } from "@/components/conflict/conflict-summary"
import { useConflictPages } from "@/components/conflict/use-conflict-pages"
import { Sheet } from "@/components/ui/sheet"
import { useCloseRoute } from "@/hooks/use-close-route"
import { useDocument } from "@/hooks/use-document"
import type { ScreenProps } from "@/navigation/routes"

export function ConflictScreen({ route }: ScreenProps<"Conflict">): ReactElement | null {
  const { conflictIds, canAccept = false } = route.params
  const document = useDocument()
  const closeRoute = useCloseRoute()
  const pages = useConflictPages(conflictIds)
  const details = pages.conflictId ? findConflictDetails(document, pages.conflictId) : null
  if (!details) return null

  return (
    <Sheet
      title="Coordination conflict"
      isDimmed={false}
      above={<ConflictPicture details={details} />}
      footer={pages.pageCount > 1 && <ConflictPager pages={pages} />}
    >
      <ConflictSummary conflict={details.conflict} />
      <ConflictOptions
        details={details}
        canAccept={canAccept}
        onReview={pages.showNext ?? closeRoute}
      />
    </Sheet>
  )
}
