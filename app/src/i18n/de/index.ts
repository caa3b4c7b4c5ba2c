export { common } from "./common";
export { location } from "./location";
export { map } from "./map";
export { settings } from "./settings";
export { zones } from "./zones";
