import type { ProjectDocument } from "@housewright/domain/commands"

import { useProjects } from "./use-stores"

/** The open project, for Build and the routes above it. */
export function useDocument(): ProjectDocument {
  const document = useProjects((state) => state.document)
  if (!document) throw new Error("useDocument requires an open document, received null")
  return document
}
