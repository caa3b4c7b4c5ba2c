import type { ColorRole } from "@/constants/colors";

interface Shape {
  d: string;
  fill?: ColorRole;
  stroke?: ColorRole;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
}

export const ILLUSTRATION_CANVAS = { width: 220, height: 140 };

const SKY: Shape = { d: "M12 132a98 112 0 0 1 196 0z", fill: "infoContainer" };
const SUN: Shape = { d: "M48 56a13 13 0 1 0 26 0a13 13 0 1 0 -26 0", fill: "tertiary", opacity: 0.85 };
const MOUNTAINS: Shape[] = [
  { d: "M12 132l40-58 14 14 16-24 30 36 52-34 44 66z", fill: "primaryContainer" },
  { d: "M52 132l44-58 9 8 25-44 20 36 8-5 36 63z", fill: "mountain" },
  { d: "M130 38l20 36 8-5 36 63h-62l9-30-13-22z", fill: "backdrop", opacity: 0.4 },
  { d: "M130 38l13 23-8-3-5 9-6-8-8 4z", fill: "snow" },
];
const GROUND: Shape = { d: "M4 132h212", stroke: "outline", strokeWidth: 2 };
const CLOUD: Shape = { d: "M36 62a11 11 0 0 1 1-22a16 16 0 0 1 30-5a13.500 13.500 0 0 1 8 27z", fill: "outline" };

export type IllustrationName = "cairn" | "route" | "summit" | "signpost" | "camp" | "download" | "storm" | "sync";

export const ILLUSTRATIONS: Record<IllustrationName, Shape[]> = {
  cairn: [
    SKY,
    SUN,
    ...MOUNTAINS,
    {
      d: "M48 131c-8 0-7-14 3-15l32-1c10 0 11 16 2 16zM55 114c-7 0-6-12 2-13l20-1c8 0 9 13 1 13zM61 99c-6 0-5-10 1-10l11-1c6 0 6 10 0 10zM66 87c-5 0-4-9 1-9s7 8 2 9z",
      fill: "secondaryContainer",
      stroke: "secondary",
      strokeWidth: 2,
    },
    GROUND,
  ],
  route: [
    SKY,
    SUN,
    ...MOUNTAINS,
    { d: "M84 124c26 0 62-4 56-14s-38-4-32-14 24-8 22-20", stroke: "snow", strokeWidth: 3, strokeDasharray: "1 7" },
    { d: "M78 124a5 5 0 1 0 10 0a5 5 0 1 0 -10 0", fill: "tertiary", stroke: "snow", strokeWidth: 2 },
    { d: "M130 36c-8-10-11-14-11-20a11 11 0 0 1 22 0c0 6-3 10-11 20z", fill: "tertiary" },
    { d: "M126 16a4 4 0 1 0 8 0a4 4 0 1 0 -8 0", fill: "background" },
    GROUND,
  ],
  summit: [
    SKY,
    SUN,
    ...MOUNTAINS,
    { d: "M131 8h26l-7 8 7 8h-26z", fill: "tertiary" },
    { d: "M130 39v-32", stroke: "onSurfaceVariant", strokeWidth: 2.5 },
    GROUND,
  ],
  signpost: [
    SKY,
    ...MOUNTAINS,
    { d: "M58 131v-72", stroke: "secondary", strokeWidth: 4 },
    { d: "M46 64h34l9 7.500-9 7.500h-34z", fill: "tertiary" },
    { d: "M70 85h-34l-9 7.500 9 7.500h34z", fill: "secondaryContainer", stroke: "secondary", strokeWidth: 2 },
    GROUND,
  ],
  camp: [
    SKY,
    SUN,
    ...MOUNTAINS,
    { d: "M36 131l30-42 30 42z", fill: "tertiary" },
    { d: "M56 131l10-26 10 26z", fill: "tertiaryContainer" },
    GROUND,
  ],
  download: [
    SKY,
    ...MOUNTAINS,
    { d: "M40 46a20 20 0 1 0 40 0a20 20 0 1 0 -40 0", fill: "tertiary" },
    { d: "M60 35v16m-7-6 7 7 7-7m-15 12h16", stroke: "onTertiary", strokeWidth: 3 },
    GROUND,
  ],
  sync: [
    SKY,
    ...MOUNTAINS,
    { d: "M26 70a18 18 0 0 1 2-36a26 26 0 0 1 49-8a22 22 0 0 1 13 44z", fill: "tertiary" },
    { d: "M47 58v-24m-8 8 8-8 8 8M69 34v24m-8-8 8 8 8-8", stroke: "onTertiary", strokeWidth: 5 },
    GROUND,
  ],
  storm: [SKY, ...MOUNTAINS, CLOUD, { d: "M58 54l-10 18h8l-3 16 15-22h-8l5-12z", fill: "tertiary" }, GROUND],
};
