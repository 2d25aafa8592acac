export { runRules } from "./run-rules"
export type { CheckedComponent, CheckGroup } from "./types"
