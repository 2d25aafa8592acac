/** The part of AsyncStorage that the app uses. `multiSet` is not assumed to be atomic. */
export interface KeyValueStorage {
  readonly getAllKeys: () => Promise<readonly string[]>
  readonly getItem: (key: string) => Promise<string | null>
  readonly setItem: (key: string, value: string) => Promise<void>
  readonly multiSet: (entries: [key: string, value: string][]) => Promise<void>
  readonly removeItem: (key: string) => Promise<void>
  readonly multiRemove: (keys: readonly string[]) => Promise<void>
}
