import type { PlacedComponent } from "../src/project"
import type { PlanOptions } from "../src/scene"
import { TEST_SETTINGS } from "./create-test-component"

export function createTestPlanOptions(
  components: readonly PlacedComponent[],
  overrides: Partial<PlanOptions> = {},
): PlanOptions {
  return {
    settings: TEST_SETTINGS,
    components,
    theme: "dark",
    lastStage: "complete",
    hiddenDisciplineIds: [],
    activeDisciplineId: null,
    scale: 32,
    storey: 1,
    ...overrides,
  }
}
