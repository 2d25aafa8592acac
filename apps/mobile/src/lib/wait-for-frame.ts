/** Lets a pending state be painted before work that blocks the JavaScript thread. */
export function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve))
}
