const SPACE_BEFORE_UNIT_PATTERN =
  /([\d⅛¼⅜½⅝¾⅞]) (?=(?:m|mm|in|ft|lb|kg|kN|kPa|MPa|Pa|psf|psi|fpm|gal|kW|kWh|AWG|CFM|DFU|VA|[ALVW]|°[CF])\b)/g

/** Makes the space between a number and its unit non-breaking. */
export function joinUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, "$1\u00A0")
}
