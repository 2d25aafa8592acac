const path = require("node:path")

const { getConfig } = require("expo/config")

const { exp: releaseConfig } = getConfig(path.join(__dirname, ".."), { skipPlugins: true })
const { name, slug, version, orientation, userInterfaceStyle, experiments } = releaseConfig

// No permission is blocked here, because a phone reaches Metro over the network.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  ios: { ...releaseConfig.ios, bundleIdentifier: `${releaseConfig.ios.bundleIdentifier}.dev` },
  android: { package: `${releaseConfig.android.package}.dev` },
  web: { bundler: "metro", output: "single" },
}
