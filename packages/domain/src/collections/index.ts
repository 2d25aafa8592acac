export { appendToGroup, groupValues } from "./group-values"
export { haveSameElements } from "./have-same-elements"
export { isDeepEqual } from "./is-deep-equal"
export { memoizeByReference } from "./memoize-by-reference"
