import type { ExpoConfig } from "expo/config"

const APPLICATION_ID = "app.housewright"
const DARK_BACKGROUND = "#121212"

const config: ExpoConfig = {
  name: "Housewright",
  slug: "housewright",
  description: "Construction engineering simulator",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default AsyncStorage is left out of backups, so a new iPhone would have no projects.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    ["./plugins/with-async-storage-size.js", { sizeMb: 512 }],
    "./plugins/with-left-to-right-layout.js",
  ],
  experiments: { reactCompiler: true },
}

export default config
