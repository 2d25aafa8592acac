const SOURCE_PATTERN = "\\.[jt]sx?$"

// Name prefixes of the packages that are published as ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "jest-expo",
  "@react-navigation",
  "standard-navigation",
  "@rn-primitives",
  "uniwind",
  "react-error-boundary",
  "rbush",
  "quickselect",
]

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, { caller }] = transform[SOURCE_PATTERN]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.ts?(x)"],
    transform: {
      [SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts", "<rootDir>/test/worklets/setup.ts"],
  }
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file also transforms every module that React Native loads lazily.
  testTimeout: 120_000,
}
