import type { EnqueueTask } from "@/storage/task-queue"

const SLOW_TASK_THRESHOLD_MS = 400

/** Wraps a queue to report when it has been busy for longer than the threshold, and when it drains. */
export function trackSlowTasks(
  enqueueTask: EnqueueTask,
  onSlowChange: (isSlow: boolean) => void,
): EnqueueTask {
  let pendingCount = 0
  let isSlow = false
  let timer: ReturnType<typeof setTimeout> | undefined

  function setSlow(value: boolean): void {
    if (isSlow !== value) onSlowChange(value)
    isSlow = value
  }

  return (task) => {
    if (pendingCount++ === 0) timer = setTimeout(() => setSlow(true), SLOW_TASK_THRESHOLD_MS)
    return enqueueTask(task).finally(() => {
      if (--pendingCount > 0) return
      clearTimeout(timer)
      setSlow(false)
    })
  }
}
