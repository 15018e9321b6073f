// Draws the app's icons from src/assets/logo.svg.

import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

import { lightColors } from "../src/theme/colors";

const OUTPUT_DIRECTORY = "src/assets/icons";

const logo = readFileSync("src/assets/logo.svg", "utf8");

/** `logoSize` and `cornerRadius` are percentages of the icon's side; no radius means no background. */
function drawIcon(logoSize: number, cornerRadius?: number): string {
  const offset = (100 - logoSize) / 2;
  const background = `<linearGradient id="sea" x2="1" y2="1"><stop stop-color="${lightColors.brand}"/><stop offset="1" stop-color="${lightColors.brandDeep}"/></linearGradient>
<rect width="100" height="100" rx="${cornerRadius}" fill="url(#sea)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${lightColors.onSolid}">
${cornerRadius === undefined ? "" : background}
<g transform="translate(${offset} ${offset}) scale(${logoSize / 100})">${logo}</g>
</svg>
`;
}

function writePng(name: string, sizePx: number, svg: string): void {
  const image = new Resvg(svg, { fitTo: { mode: "width", value: sizePx } }).render();
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, image.asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writePng("app", 1024, drawIcon(68, 0));
// Android's launchers may mask everything outside the central 61%.
writePng("adaptive", 1024, drawIcon(48));
writePng("notification", 96, drawIcon(96));
writePng("splash", 512, drawIcon(62, 50));
writeFileSync(`${OUTPUT_DIRECTORY}/favicon.svg`, drawIcon(76, 22));
