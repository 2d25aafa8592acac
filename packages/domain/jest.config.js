module.exports = {
  testEnvironment: "node",
  transform: {
    "\\.[jt]s$": [
      "babel-jest",
      {
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  // rbush and quickselect are published as ES modules only.
  transformIgnorePatterns: ["/node_modules/(?!rbush|quickselect)"],
}
