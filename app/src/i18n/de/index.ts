export { common } from "./common";
export { hike } from "./hike";
export { location } from "./location";
export { map } from "./map";
export { photo } from "./photo";
export { settings } from "./settings";
export { zones } from "./zones";
