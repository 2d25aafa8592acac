import { CHECK_DISCLAIMER } from "../../checks"

export const REPORT_COLORS = {
  background: "#ffffff",
  foreground: "#0a0a0a",
  mutedForeground: "#616161",
  surface: "#f5f5f3",
  border: "#dededb",
  pass: "#146c35",
  passSurface: "#e3f4e8",
  fail: "#b91c1c",
  failSurface: "#fde8e8",
  warning: "#92500a",
  warningSurface: "#fdf0d9",
} as const

const { foreground, mutedForeground, surface, border, pass, fail, warning } = REPORT_COLORS

/**
 * Written for both print engines. WebKit ignores `break-after: avoid` and cannot split a flex box,
 * so headings and flex layouts sit in `.unbroken` blocks. Its Letter page holds about 665 × 890 px
 * against Chromium's 709 × 949 px, so widths are fluid. Only Chromium prints the page footer.
 */
export const REPORT_STYLES = `
@page {
  margin: 40pt;
  @bottom-left { content: "Housewright · ${CHECK_DISCLAIMER}"; font: 9px sans-serif; color: ${mutedForeground}; }
  @bottom-right { content: counter(page) " of " counter(pages); font: 9px sans-serif; color: ${mutedForeground}; }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 11px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: ${foreground}; overflow-wrap: break-word; }
main { page-break-before: always; }
section + section { margin-top: 30px; }
h1 { font-size: 32px; line-height: 1.15; letter-spacing: -0.5px; margin: 2px 0 14px; }
h2 { font-size: 20px; padding-bottom: 5px; border-bottom: 2px solid; }
h2 span { margin-right: 6px; }
h3 { font-size: 14px; padding-top: 16px; page-break-after: avoid; }
h4 { font-size: 12px; }
h4 .note { margin-left: 6px; }
p { margin: 6px 0; }
strong { font-weight: 600; }

table { width: 100%; margin: 6px 0 8px; font-size: 10.5px; border-collapse: collapse; table-layout: fixed; }
tr, .unbroken { page-break-inside: avoid; }
th, td { padding: 2.5px 0 2.5px 8px; border-bottom: 1px solid ${border}; vertical-align: top; }
th { border-bottom-color: ${mutedForeground}; vertical-align: bottom; }
th:first-child, td:first-child { padding-left: 0; }
th, .overline { font-size: 8.5px; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase; color: ${mutedForeground}; }
.left { text-align: left; }
.right { text-align: right; font-variant-numeric: tabular-nums; }

.note { font-size: 9.5px; font-weight: 400; }
.muted { color: ${mutedForeground}; }
.pass { color: ${pass}; }
.fail { color: ${fail}; }
.warning { color: ${warning}; }
.badge { display: inline-block; padding: 1px 7px; border-radius: 8px; font-size: 9px; font-weight: 700; white-space: nowrap; }
.entry .badge { font-size: 8px; }
.badge + .badge, h3 .badge { margin-left: 4px; }
h3 .badge { vertical-align: 2px; }
.badge.pass { background: ${REPORT_COLORS.passSurface}; }
.badge.fail { background: ${REPORT_COLORS.failSurface}; }
.badge.warning { background: ${REPORT_COLORS.warningSurface}; }
.mark { display: inline-block; min-width: 19px; padding: 1px 2px; border: 1.5px solid ${fail}; border-radius: 10px; font-size: 10px; text-align: center; }
.discipline span { display: inline-block; width: 0.75em; height: 0.75em; margin-right: 0.5em; border-radius: 2px; }
.columns, .pair, .masthead, .figures, .criterion, .storey-plan, .trade-plans { display: flex; }
.columns > div { flex: 2; min-width: 0; }
.columns > div + div { margin-left: 24px; }
.pair, .masthead { justify-content: space-between; align-items: baseline; }
.line .pair > :first-child { flex-shrink: 0; }
.pair > :last-child { margin-left: 10px; text-align: right; }

.masthead { padding-bottom: 8px; margin-bottom: 22px; border-bottom: 2px solid; font-size: 13px; }
.figures { margin: 16px 0 18px; padding: 11px 0; border-radius: 10px; background: ${surface}; }
.figures div { flex: 1; text-align: center; }
.figures strong { display: block; font-size: 24px; line-height: 1.2; }
.totals { margin: 10px 0 0; }
.totals strong { font-size: 16px; }
.entry { padding: 3px 0; border-bottom: 1px solid ${border}; }
.entry-number, .fact-label { display: inline-block; color: ${mutedForeground}; }
.entry-number { width: 18px; }
.fact-label { width: 90px; }
.cover > p { margin-top: 16px; }

.scene { min-width: 0; max-width: 100%; margin: 0 auto; }
.scene svg { display: block; width: 100%; height: 100%; }
.storey-plan { align-items: center; }
.legend .discipline { display: block; margin: 4px 0; }
.trade-plans figure { flex: 1; min-width: 0; padding: 16px 4px 0; text-align: center; }

.working { margin: 10px 0; border: 1px solid ${border}; border-radius: 8px; }
.working > * { padding: 6px 12px; }
.working-title { border-radius: 7px 7px 0 0; background: ${surface}; }
.working .formula { margin: 0; padding-bottom: 0; }
.working .steps { flex: 3; }
.working-table td { font-size: 9px; line-height: 1.3; }
.working-table td div { padding-left: 8px; text-indent: -8px; }
.working-table .badge { margin-top: 2px; }
.line { padding: 2px 0; font-size: 10px; line-height: 1.25; }
.line + .line, .verdict { border-top: 1px solid ${border}; }
.verdict { font-size: 10.5px; }
.verdict p { margin: 3px 0 0; }
.criterion { align-items: center; padding: 1px 0; }
.criterion > * { flex: 3; }
.criterion .percent { flex: 1.1; text-align: right; }
.bar, .bar span { display: block; height: 6px; border-radius: 3px; background: ${border}; }
.bar span { background: currentColor; }
`
