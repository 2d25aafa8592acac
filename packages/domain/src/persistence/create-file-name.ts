/** Keeps the name within a file system's 255 bytes, at 4 bytes a code point. */
const MAX_CODE_POINT_COUNT = 50
const FALLBACK_BASE_NAME = "Project"

/** Path separators, characters that Windows or a file URI reserves, and control characters. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]^\p{Cc}]/gu

/** `extension` has no leading dot. */
export function createFileName(projectName: string, extension: string): string {
  const words = projectName.replace(RESERVED_CHARACTER_PATTERN, " ").replace(/\s+/g, " ")
  const baseName = Array.from(words)
    .slice(0, MAX_CODE_POINT_COUNT)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "")
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`
}
