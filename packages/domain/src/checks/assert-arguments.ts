type NamedNumbers = Readonly<Record<string, number>>

function assertEach(
  values: NamedNumbers,
  requirement: string,
  isAllowed: (value: number) => boolean,
): void {
  for (const name in values) {
    const value = values[name]
    if (value === undefined || !Number.isFinite(value)) {
      throw new RangeError(`${name} must be a finite number, received ${value}`)
    }
    if (!isAllowed(value)) throw new RangeError(`${name} must be ${requirement}, received ${value}`)
  }
}

export function assertPositive(values: NamedNumbers): void {
  assertEach(values, "greater than 0", (value) => value > 0)
}

export function assertNonNegative(values: NamedNumbers): void {
  assertEach(values, "at least 0", (value) => value >= 0)
}

export function assertInteger(values: NamedNumbers): void {
  assertEach(values, "an integer", Number.isInteger)
}

export function assertOneOf(name: string, value: string, allowedValues: readonly string[]): void {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${name} must be one of ${allowedValues.join(", ")}, received "${value}"`)
  }
}
