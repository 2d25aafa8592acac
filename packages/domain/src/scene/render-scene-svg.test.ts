import { renderSceneSvg } from "./render-scene-svg"

const EMPTY_SCENE = { paths: [], labels: [], bounds: { x: -1, y: -2, w: 10, h: 5 } }

test("uses the scene's bounds as the view box", () => {
  expect(renderSceneSvg(EMPTY_SCENE, "metric")).toContain('viewBox="-1 -2 10 5"')
})

test("leaves a stroked path unfilled", () => {
  const scene = { ...EMPTY_SCENE, paths: [{ d: "M0 0 1 1", stroke: "#123456", strokeWidth: 0.1 }] }
  expect(renderSceneSvg(scene, "metric")).toContain(
    '<path d="M0 0 1 1" fill="none" stroke="#123456" stroke-width="0.1"/>',
  )
})

test("escapes markup in a label", () => {
  const scene = { ...EMPTY_SCENE, labels: [{ key: "name", x: 0, y: 0, text: ["<b> & co"] }] }
  expect(renderSceneSvg(scene, "metric")).toContain("&#60;b&#62; &#38; co")
})
