export { analyzeHouse } from "./analyze-house"
export { traceComponent } from "./trace-component"
export type * from "./types"
