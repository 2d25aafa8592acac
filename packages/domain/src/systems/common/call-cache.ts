import { appendToGroup, haveSameElements } from "../../collections"

interface CallRecord {
  readonly parameters: readonly unknown[]
  readonly result: unknown
}

/** The calls that one analysis made, by function. */
export type CallCache = ReadonlyMap<object, readonly CallRecord[]>

/** Calls a pure function, unless the previous analysis called it with the same arguments. */
export type CallMemoized = <Parameters extends readonly unknown[], Result>(
  compute: (...parameters: Parameters) => Result,
  ...parameters: Parameters
) => Result

/** Compares by identity, and arrays element by element. */
function isSameArgument(first: unknown, second: unknown): boolean {
  if (first === second) return true
  return Array.isArray(first) && Array.isArray(second) && haveSameElements(first, second)
}

/** Starts the cache of a new analysis. `previousCache` is only read, so it stays valid for reuse. */
export function createCallCache(previousCache: CallCache | undefined): {
  cache: CallCache
  callMemoized: CallMemoized
} {
  const cache = new Map<object, CallRecord[]>()

  function callMemoized<Parameters extends readonly unknown[], Result>(
    compute: (...parameters: Parameters) => Result,
    ...parameters: Parameters
  ): Result {
    const previousRecord = previousCache
      ?.get(compute)
      ?.find((call) =>
        call.parameters.every((value, index) => isSameArgument(value, parameters[index])),
      )
    const record = previousRecord ?? { parameters, result: compute(...parameters) }
    appendToGroup(cache, compute, record)
    return record.result as Result
  }

  return { cache, callMemoized }
}
