// A saved attempt is marked against its starting house. When a test here fails, undo the change or
// make it in a challenge with a new id. Never update the record of a released challenge.
import { createHash } from "node:crypto"

import { createTestAttempt } from "../../test/create-test-attempt"
import releasedChallenges from "../../test/fixtures/released-challenges.json"
import { challenges, findChallenge } from "./definitions"
import type { Challenge } from "./types"

function sortKeys(_key, value) {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  )
}

function hashStartingHouse({ settings, createComponents, replaceableIds }: Challenge) {
  const json = JSON.stringify([settings, createComponents(), replaceableIds], sortKeys)
  return createHash("sha256").update(json).digest("hex")
}

test("every challenge has a record", () => {
  expect(new Set(releasedChallenges.map(({ id }) => id))).toEqual(
    new Set(challenges.map(({ id }) => id)),
  )
})

describe.each(releasedChallenges)(
  "$id",
  ({ id, startingHouseHash, startingUnmetGoalIds, solution }) => {
    const challenge = findChallenge(id)

    test("has the starting house that was released", () => {
      expect(hashStartingHouse(challenge)).toBe(startingHouseHash)
    })

    test("starts with the same unmet goals", () => {
      expect(createTestAttempt(challenge).listUnmetIds()).toEqual(startingUnmetGoalIds)
    })

    test("is still solved by its saved solution", () => {
      const { editor, listUnmetIds } = createTestAttempt(challenge)
      const projectChanges = {
        challenge: { ...editor.document.project.challenge, hidesIssues: false },
      }
      editor.runCommand({ type: "applyBatch", ...solution, projectChanges })
      expect(listUnmetIds()).toEqual([])
    })
  },
)
