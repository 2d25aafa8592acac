const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")

const { createMetroConfig } = require("../create-metro-config")

// This directory is not a workspace, so Expo would watch nothing outside it.
const { watchFolders } = getDefaultConfig(path.join(__dirname, ".."))

module.exports = { ...createMetroConfig(__dirname), watchFolders }
