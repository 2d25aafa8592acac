export { generateHouse } from "./generate-house"
