import { SCENE_PALETTES } from "../scene"
import { buildChallengePicture } from "./build-challenge-picture"
import { saggingFloor } from "./definitions/sagging-floor"
import { solarBrief } from "./definitions/solar-brief"
import type { Challenge } from "./types"

function listStrokes(challenge: Challenge) {
  return buildChallengePicture(challenge, "light").paths.map((path) => path.stroke)
}

test("a beam under the joists is highlighted", () => {
  expect(listStrokes(saggingFloor)).toContain(SCENE_PALETTES.light.fail)
})

test("an array in plain sight is not highlighted", () => {
  expect(listStrokes(solarBrief)).not.toContain(SCENE_PALETTES.light.fail)
})
