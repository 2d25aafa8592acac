// A saved attempt is compared with its starting house, so these houses are fixed data. They do not
// come from the generator, whose layouts may change between releases.
export * from "./bungalow"
export * from "./bungalow-ductwork"
export * from "./bungalow-plumbing"
export * from "./bungalow-wiring"
export * from "./create-component"
export * from "./openings"
export * from "./shell"
export * from "./rooms"
