import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { SHARE_FORMATS } from "@/components/report/share-formats"
import { useShareDocument } from "@/components/report/use-share-document"
import { FieldError } from "@/components/ui/field-error"
import { IconTile } from "@/components/ui/icon-tile"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useDocument } from "@/hooks/use-document"
import { useTheme } from "@/lib/theme"

/** Locked while sharing: iOS presents its share sheet from this route, and would close it too. */
export function ShareScreen(): ReactElement {
  const document = useDocument()
  const { colors } = useTheme()
  const { pendingFormat, failedFormat, startSharing } = useShareDocument(document)
  const failure = failedFormat && (
    <View className="flex-1">
      <FieldError
        message={`${failedFormat.title} could not be shared. Check that this device has free space, then try again.`}
      />
    </View>
  )

  return (
    <Sheet
      title="Share"
      subtitle={document.project.name}
      isLocked={pendingFormat !== null}
      footer={failure}
    >
      {SHARE_FORMATS.map((format, index) => (
        <ListRow
          key={format.title}
          title={format.title}
          subtitle={format.description}
          leading={
            format === pendingFormat ? (
              <ActivityIndicator
                aria-label="Preparing the file"
                color={colors.foreground}
                className="size-10"
              />
            ) : (
              <IconTile name={format.icon} />
            )
          }
          aria-busy={format === pendingFormat}
          disabled={pendingFormat !== null && format !== pendingFormat}
          hasDivider={index < SHARE_FORMATS.length - 1}
          onPress={() => startSharing(format)}
        />
      ))}
    </Sheet>
  )
}
