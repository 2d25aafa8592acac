export { runRules } from "./run-rules"
export type { CheckedComponent } from "./types"
