export { buildGrid } from "./build-grid"
export { buildIssueMarks } from "./build-issue-marks"
export { drawHandles } from "./draw-handles"
export * from "./scene-view"
