import { type ReactNode, useDeferredValue } from "react"

/** Mounts `children` in a background render, so that the rest of a screen is painted sooner. */
export function DeferredMount({ children }: { readonly children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null
}
