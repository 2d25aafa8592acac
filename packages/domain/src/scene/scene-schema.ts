import { z } from "zod"

import type { Scene, ScenePath } from "./types"

const scenePathSchema: z.ZodType<ScenePath> = z.object({
  d: z.string(),
  fill: z.string().optional(),
  fillOpacity: z.number().optional(),
  stroke: z.string().optional(),
  strokeOpacity: z.number().optional(),
  strokeWidth: z.number().optional(),
  strokeDasharray: z.string().optional(),
})

/** Validates a stored project thumbnail, which has no labels. */
export const sceneSchema: z.ZodType<Scene> = z.object({
  paths: z.array(scenePathSchema),
  labels: z.tuple([]),
  bounds: z.object({
    x: z.number(),
    y: z.number(),
    w: z.number().positive(),
    h: z.number().positive(),
  }),
})
