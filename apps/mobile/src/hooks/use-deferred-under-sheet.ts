import { useIsFocused } from "@react-navigation/native"
import { useDeferredValue } from "react"

/** While a sheet covers the screen, the result lags behind `value` so that the sheet is painted first. */
export function useDeferredUnderSheet<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value)
  return useIsFocused() ? value : deferredValue
}
