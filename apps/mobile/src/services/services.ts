import type { DomainContext } from "@housewright/domain/project"

import type { FileExchange } from "./file-exchange"
import type { Haptics } from "./haptics"
import type { KeyValueStorage } from "./key-value-storage"

/** Everything that the app takes from its surroundings. An entry point hands it in. */
export interface Services extends DomainContext {
  readonly storage: KeyValueStorage
  readonly haptics: Haptics
  readonly fileExchange: FileExchange
}
