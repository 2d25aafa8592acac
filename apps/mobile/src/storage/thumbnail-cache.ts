import type { ProjectDocument } from "@housewright/domain/commands"
import { buildProjectThumbnail, type Scene, sceneSchema } from "@housewright/domain/scene"
import { z } from "zod"

import type { KeyValueStorage } from "@/services/key-value-storage"

import { parseStoredValue } from "./parse-stored-value"
import { getThumbnailKey } from "./storage-keys"

const thumbnailSchema = z.object({ revision: z.int(), scene: sceneSchema })

/** Resolves to null unless the stored thumbnail shows `revision`. */
export async function readThumbnail(
  storage: KeyValueStorage,
  projectId: string,
  revision: number,
): Promise<Scene | null> {
  const text = await storage.getItem(getThumbnailKey(projectId)).catch(() => null)
  const thumbnail = parseStoredValue(text, thumbnailSchema)
  return thumbnail?.revision === revision ? thumbnail.scene : null
}

/** Draws and stores a thumbnail. One that cannot be stored is drawn again when it is next needed. */
export function refreshThumbnail(storage: KeyValueStorage, document: ProjectDocument): Scene {
  const scene = buildProjectThumbnail(document.project, document.components)
  const text = JSON.stringify({ revision: document.revision, scene })
  storage.setItem(getThumbnailKey(document.project.id), text).catch(() => undefined)
  return scene
}
