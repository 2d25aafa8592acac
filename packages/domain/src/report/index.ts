export { DISCLAIMER } from "./html/render-cover"
export { renderReportHtml } from "./html/render-report-html"
export {
  computeQuantities,
  describeQuantityRow,
  formatAmount,
  QUANTITY_BASIS,
  renderQuantitiesCsv,
} from "./quantities"
export type * from "./quantities/types"
