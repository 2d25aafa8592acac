import { execFileSync } from "node:child_process"
import { join } from "node:path"

/** Runs the config plugins of the release root, and returns the native files that they produce. */
function readNativeFiles() {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: join(__dirname, ".."),
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  )
  return JSON.parse(output)._internal.modResults
}

const { android, ios } = readNativeFiles()
const { manifest, gradleProperties } = android

test("the release Android manifest keeps only the vibration permission", () => {
  const permissionNames = manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"])
  expect(permissionNames).toEqual(["android.permission.VIBRATE"])
})

test("the Android storage limit is raised", () => {
  expect(gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "512",
  })
})

test("Android does not mirror the layout for a right-to-left system language", () => {
  expect(manifest.manifest.application[0].$["android:supportsRtl"]).toBe("false")
})

test("an iOS backup includes the projects", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false)
})
