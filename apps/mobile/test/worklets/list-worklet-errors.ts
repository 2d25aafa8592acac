import { scheduleOnRN } from "react-native-worklets"

/** What the Worklets Babel plugin adds to a function. */
interface CompiledWorklet {
  __closure: Record<string, unknown>
  __initData: { code: string; location: string }
}

function isWorklet(value: unknown): value is CompiledWorklet {
  return typeof value === "function" && "__workletHash" in value
}

/** True when `code` does nothing with the captured function `name` but pass it to `scheduleOnRN`. */
function isOnlyScheduled(name: string, code: string) {
  const body = code.slice(code.indexOf("this.__closure"))
  return !new RegExp(`(?<!scheduleOnRN\\(|[.\\w])${name}\\b`).test(body)
}

function listValueErrors(value: unknown, path: string): string[] {
  if (typeof value === "function") return listWorkletErrors(value, path)
  if (typeof value !== "object" || value === null || "_isReanimatedSharedValue" in value) return []
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) {
    return [`${path} is a ${value.constructor.name}, not plain data`]
  }
  return Object.entries(value).flatMap(([key, entry]) => listValueErrors(entry, `${path}.${key}`))
}

/** Lists what would throw if `callback` ran on the UI thread, through everything that it captures. */
export function listWorkletErrors(callback: unknown, path: string): string[] {
  if (!isWorklet(callback)) return [`${path} is not a worklet`]
  const { __closure: closure, __initData: source } = callback
  if (source.location.includes("node_modules")) return []
  return Object.entries(closure)
    .filter(([, value]) => value !== scheduleOnRN)
    .filter(([name, value]) => typeof value !== "function" || !isOnlyScheduled(name, source.code))
    .flatMap(([name, value]) =>
      value === undefined
        ? [`${path} > ${name} is undefined when it is captured`]
        : listValueErrors(value, `${path} > ${name}`),
    )
}
