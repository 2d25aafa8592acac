const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins")

/**
 * Stops Android from mirroring the app when the system language is right-to-left. Mirroring swaps
 * `left` and `right`, which would move the canvas's labels and highlights off the drawing.
 */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)
    application.$["android:supportsRtl"] = "false"
    return manifestConfig
  })
}

module.exports = withLeftToRightLayout
