export { common } from "./common";
export { map } from "./map";
export { settings } from "./settings";
export { zones } from "./zones";
