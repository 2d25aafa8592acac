import type { ScenePath } from "../../types"
import type { PathStyle, StyledPath } from "./styled-paths"

interface Batch {
  readonly index: number
  readonly style: PathStyle
  readonly pathData: string[]
}

/** Merges paths of one style into one SVG node wherever the painting order allows. */
export class PathBatcher {
  private readonly batches: Batch[] = []
  private readonly batchesByStyle = new Map<PathStyle, Batch[]>()

  /** Adds each of `paths` to the first batch of its style that keeps them in order. */
  addPaths(paths: readonly StyledPath[]): void {
    let index = 0
    for (const { style, d } of paths) {
      const batch = this.getBatch(style, index)
      batch.pathData.push(d)
      index = batch.index
    }
  }

  addUnorderedPaths(paths: readonly StyledPath[]): void {
    for (const { style, d } of paths) this.getBatch(style, 0).pathData.push(d)
  }

  getScenePaths(): ScenePath[] {
    return this.batches.map(({ style, pathData }) => ({ d: pathData.join(""), ...style }))
  }

  private getBatch(style: PathStyle, minIndex: number): Batch {
    const candidates = this.batchesByStyle.get(style) ?? []
    const existingBatch = candidates.find((batch) => batch.index >= minIndex)
    if (existingBatch) return existingBatch
    const batch = { index: this.batches.length, style, pathData: [] }
    this.batches.push(batch)
    this.batchesByStyle.set(style, [...candidates, batch])
    return batch
  }
}
