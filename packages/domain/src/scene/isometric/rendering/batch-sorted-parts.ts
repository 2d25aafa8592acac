import type { ScenePath } from "../../types"
import type { DepthNode } from "./sort-parts"
import type { GetPaths, PathStyle, StyledPath } from "./styled-paths"

/** One part's progress through its paths. */
interface PaintTask {
  readonly paths: readonly StyledPath[]
  /** Tasks of the parts in front of this one. */
  readonly dependents: PaintTask[]
  nextPathIndex: number
  unpaintedRearCount: number
  /** Number of paths in the longest chain from this task's first path to the front of the scene. */
  chainLength: number
}

interface StyleQueue {
  readonly style: PathStyle
  readonly tasks: PaintTask[]
  priority: number
}

function createTasks(nodes: readonly DepthNode[], getPaths: GetPaths): PaintTask[] {
  const tasksByNode = new Map<DepthNode, PaintTask>()
  for (const node of nodes) {
    const task: PaintTask = {
      paths: getPaths(node.viewPart),
      dependents: [],
      nextPathIndex: 0,
      unpaintedRearCount: node.occlusions.length,
      chainLength: 0,
    }
    tasksByNode.set(node, task)
    for (const { behind } of node.occlusions) tasksByNode.get(behind)?.dependents.push(task)
  }
  const frontToBack = [...tasksByNode.values()].reverse()
  for (const task of frontToBack) {
    for (const { chainLength } of task.dependents) {
      if (chainLength > task.chainLength) task.chainLength = chainLength
    }
    task.chainLength += task.paths.length
  }
  return frontToBack
}

/**
 * Merges the paths of sorted parts by list scheduling. A path is ready once everything behind it is
 * painted. Each round picks the style that starts the longest remaining chain, and paints all of its
 * ready paths as one SVG node.
 */
export function batchSortedParts(nodes: readonly DepthNode[], getPaths: GetPaths): ScenePath[] {
  const queuesByStyle = new Map<PathStyle, StyleQueue>()

  function enqueueTask(task: PaintTask): void {
    const style = task.paths[task.nextPathIndex]?.style
    if (!style) {
      for (const dependent of task.dependents) {
        if (--dependent.unpaintedRearCount === 0) enqueueTask(dependent)
      }
      return
    }
    const queue = queuesByStyle.get(style) ?? { style, tasks: [], priority: 0 }
    queuesByStyle.set(style, queue)
    queue.tasks.push(task)
    queue.priority = Math.max(queue.priority, task.chainLength - task.nextPathIndex)
  }

  createTasks(nodes, getPaths)
    .filter((task) => task.unpaintedRearCount === 0)
    .forEach(enqueueTask)

  const scenePaths: ScenePath[] = []
  while (queuesByStyle.size > 0) {
    const queue = [...queuesByStyle.values()].reduce((best, other) =>
      other.priority > best.priority ? other : best,
    )
    let d = ""
    // Painting a path can make another of the same style ready, which joins this queue.
    for (let task = queue.tasks.pop(); task; task = queue.tasks.pop()) {
      d += task.paths[task.nextPathIndex++]?.d ?? ""
      enqueueTask(task)
    }
    queuesByStyle.delete(queue.style)
    scenePaths.push({ d, ...queue.style })
  }
  return scenePaths
}
