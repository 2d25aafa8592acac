import type { CheckResult } from "@housewright/domain/project"

import type { SheetRoute } from "@/hooks/use-sheet-navigation"

export function findWorstResult(results: readonly CheckResult[]): CheckResult | undefined {
  return results.find((result) => result.outcome === "fail") ?? results[0]
}

export function createResultSheet({ componentId }: CheckResult): SheetRoute {
  return { name: "CheckResult", params: { componentId } }
}
