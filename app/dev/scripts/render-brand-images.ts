/** Renders the app icon, the adaptive icon, the splash image and the notification icon into src/assets/brand. */
import { writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

const CANVAS_SIZE = 1024;

const RIDGE = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#144A5D"/><stop offset=".7" stop-color="#3C8196"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>
  <path d="M0 610 190 400l100 96 110-70 130 110 240-270 254 300v458H0z" fill="#7FB4C2"/>
  <path d="m770 266 104 123-62-22-36 56-40-58-70 18zM190 400l62 60-44-8-22 34-20-36-36 16z" fill="#E9F5F7"/>
  <path d="M0 740 150 620l170 90 300-60 230-70 174 130v314H0z" fill="#1D5C72"/>
  <path d="M0 880q512-130 1024 0v144H0z" fill="#0C3240"/>`;

/** From the bottom stone to the top one. */
const STONES = [
  { color: "#D9CBB8", path: "M330 850c-74 0-84-128 6-142 110-17 250-20 352-6 92 13 88 148 8 148z" },
  { color: "#E8DED2", path: "M388 680c-70 4-80-112-6-128 84-18 180-24 250-12 78 14 72 136 0 135-80-5-164-3-244 5z" },
  { color: "#F8F3EB", path: "M440 520c-60 6-72-100-12-116 54-14 112-10 160 2 56 15 50 108-6 106-48-2-94 2-142 8z" },
  { color: "#E8763A", path: "M482 374c-50 0-48-82-6-108 30-19 68-14 86 14 26 40 22 100-24 97z" },
];

/** The cairn, centred on the canvas and scaled by `scale`; `color` overrides the stones' own colours. */
function drawCairn(scale: number, color?: string): string {
  const stones = STONES.map((stone) => `<path d="${stone.path}" fill="${color ?? stone.color}"/>`).join("");
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -552)">${stones}</g>`;
}

function writeImage(name: string, content: string, size: number = CANVAS_SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  writeFileSync(
    `src/assets/brand/${name}.png`,
    new Resvg(svg, { fitTo: { mode: "width", value: size } }).render().asPng(),
  );
}

writeImage("icon", `${RIDGE}<g transform="translate(0 40)">${drawCairn(1)}</g>`);
writeImage("adaptive-background", RIDGE);
// Android's launchers may crop everything outside the central 61% of an adaptive icon.
writeImage("adaptive-foreground", drawCairn(0.74));
writeImage("adaptive-monochrome", drawCairn(0.74, "#FFFFFF"));
writeImage("splash", drawCairn(1.2));
writeImage("notification", drawCairn(1.5, "#FFFFFF"), 96);
