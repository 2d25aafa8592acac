const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

/** Uniwind resolves its paths against the working directory, not against the project root. */
function getRelativePath(fileName) {
  return path.relative(process.cwd(), path.join(__dirname, fileName))
}

/** Creates the Metro config of the release root or the dev root. Both use one stylesheet. */
function createMetroConfig(projectRoot) {
  return withUniwindConfig(getDefaultConfig(projectRoot), {
    cssEntryFile: getRelativePath("global.css"),
    dtsFile: getRelativePath("uniwind-types.d.ts"),
  })
}

module.exports = { createMetroConfig }
