import { z } from "zod"

type Migration = (data: Readonly<Record<string, unknown>>) => Record<string, unknown>

/**
 * The migration at index n takes a stored project or a project file from version n + 1 to n + 2.
 * To change the format, append one here and add fixtures of the new version.
 */
const MIGRATIONS: readonly Migration[] = []

export const SCHEMA_VERSION = MIGRATIONS.length + 1

const versionedDataSchema = z.looseObject({ schemaVersion: z.int().positive() })

type MigrationResult =
  | { readonly status: "ok"; readonly data: unknown }
  | { readonly status: "unreadable" | "newer" }

export function migrateToCurrentVersion(json: unknown): MigrationResult {
  const { data } = versionedDataSchema.safeParse(json)
  if (!data) return { status: "unreadable" }
  if (data.schemaVersion > SCHEMA_VERSION) return { status: "newer" }
  const pendingMigrations = MIGRATIONS.slice(data.schemaVersion - 1)
  return {
    status: "ok",
    data: pendingMigrations.reduce<Record<string, unknown>>(
      (olderData, migrate) => migrate(olderData),
      data,
    ),
  }
}
