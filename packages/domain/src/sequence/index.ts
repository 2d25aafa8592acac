export { describeComponent } from "./describe-component"
export { groupByStage, sortByBuildOrder } from "./sort-by-build-order"
