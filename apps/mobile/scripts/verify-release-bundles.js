const assert = require("node:assert/strict")
const { readFileSync } = require("node:fs")
const path = require("node:path")

const OUTPUT_DIRECTORY = path.join(__dirname, "../dist")
const DEVELOPMENT_FILE_PATTERN = /[/\\](dev|test|e2e)[/\\]|\.test\.tsx?$/

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"))
}

for (const platform of ["android", "ios"]) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform]
  const sourcePaths = readJson(`${bundle}.map`).sources.filter(
    (sourcePath) => !sourcePath.includes("node_modules"),
  )
  const developmentPaths = sourcePaths.filter((sourcePath) =>
    DEVELOPMENT_FILE_PATTERN.test(sourcePath),
  )

  assert.ok(
    sourcePaths.some((sourcePath) => sourcePath.endsWith("app.tsx")),
    `the ${platform} source map must list app.tsx`,
  )
  assert.deepEqual(
    developmentPaths,
    [],
    `the ${platform} bundle contains ${developmentPaths.join(", ")}`,
  )
}
