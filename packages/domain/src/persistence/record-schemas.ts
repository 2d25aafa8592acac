import { z } from "zod"

import { itemIds, TUTORIAL_STEP_COUNT } from "../catalog"
import { verticalZones } from "../geometry"
import type { Conflict, PlacedComponent, Project, ProjectSummary, UndoEntry } from "../project"

const itemIdSchema = z.enum(itemIds)
const countSchema = z.int().nonnegative()
const timestampSchema = z.iso.datetime({ offset: true })
const numbersByNameSchema = z.record(z.string(), z.number())
const rectangleShape = { x: z.number(), y: z.number(), w: z.number(), h: z.number() }

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  mode: z.enum(["tutorial", "free"]),
  units: z.enum(["metric", "imperial"]),
  widthM: z.number(),
  depthM: z.number(),
  storeys: z.number(),
  climateZone: z.number(),
  tutorialStep: z.int().min(1).max(TUTORIAL_STEP_COUNT),
  stepStatuses: z.array(z.enum(["pending", "placed", "reviewed"])),
  tutorialItemCounts: z.partialRecord(itemIdSchema, countSchema),
  completedAt: timestampSchema.nullable(),
  lockedInputs: z.array(z.string()),
  challenge: z
    .object({
      challengeId: z.string(),
      revealedHintCount: countSchema,
      hidesIssues: z.boolean(),
      solvedAt: timestampSchema.nullable(),
    })
    .nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Project>

export const componentSchema = z.object({
  id: z.string(),
  placedAt: z.string(),
  itemId: itemIdSchema,
  storey: z.number(),
  ...rectangleShape,
  inputs: numbersByNameSchema,
  connectedTo: z.array(z.string()),
  path: z
    .array(z.object({ x: z.number(), y: z.number(), elevationM: z.number().optional() }))
    .optional(),
  verticalZone: z.enum(verticalZones).optional(),
  endStorey: z.number().optional(),
  hostId: z.string().optional(),
  generatorKey: z.string().optional(),
  selectedOptions: z.record(z.string(), z.string()).optional(),
  layers: z.array(z.object({ materialId: z.string(), thicknessM: z.number() })).optional(),
  designInputs: numbersByNameSchema.optional(),
}) satisfies z.ZodType<PlacedComponent>

export const conflictSchema = z.object({
  id: z.string(),
  componentAId: z.string(),
  componentBId: z.string(),
  itemAId: itemIdSchema,
  itemBId: itemIdSchema,
  region: z.object(rectangleShape),
  status: z.enum(["open", "rerouted", "resized", "reviewed", "undone"]),
}) satisfies z.ZodType<Conflict>

const patchSchema = z.object({
  componentsById: z.record(z.string(), componentSchema.nullable()),
  componentIndexesById: numbersByNameSchema,
  conflictsById: z.record(z.string(), conflictSchema.nullable()),
  project: projectSchema.partial(),
})

export const undoEntrySchema = z.object({
  seq: countSchema,
  action: z.enum(["place", "edit", "delete"]),
  before: patchSchema,
  after: patchSchema,
}) satisfies z.ZodType<UndoEntry>

export const projectSummarySchema = z.object({
  project: projectSchema,
  revision: countSchema,
  componentCount: countSchema,
  passCount: countSchema,
  failCount: countSchema,
  issueCount: countSchema,
}) satisfies z.ZodType<ProjectSummary>
