import { validateProjectName } from "./validate-project-name"

test("a name is trimmed", () => {
  expect(validateProjectName("  Lake\nhouse ")).toEqual({ isValid: true, value: "Lake house" })
})

test("a name of spaces only is rejected", () => {
  expect(validateProjectName("   ").isValid).toBe(false)
})

test.each(["a", "🏠", "👷🏽‍♀️", "🇨🇦", "e\u0301"])(
  "60 of %s are accepted and 61 are not",
  (character) => {
    expect(validateProjectName(character.repeat(60)).isValid).toBe(true)
    expect(validateProjectName(character.repeat(61)).isValid).toBe(false)
  },
)
