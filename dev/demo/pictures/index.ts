import { blitz, chart, passPlay, scoreboard } from './diagrams';
import {
  contract,
  helmet,
  jersey,
  lockers,
  matchup,
  medical,
  microphones,
  tickets,
  trade,
} from './objects';
import { type Palette, PALETTES } from './palettes';
import { ball, goalposts, harbor, midfield, stadium } from './places';

const SCENES = {
  ball,
  blitz,
  chart,
  contract,
  goalposts,
  harbor,
  helmet,
  jersey,
  lockers,
  matchup,
  medical,
  microphones,
  midfield,
  passPlay,
  scoreboard,
  stadium,
  tickets,
  trade,
} satisfies Record<string, (palette: Palette, label?: string) => string>;

/** The label is a jersey's number, or up to four characters on a scoreboard or ticket. */
export type Picture = [scene: keyof typeof SCENES, palette: keyof typeof PALETTES, label?: string];

/** A 16:9 SVG drawn around its centre, so that a square crop keeps the subject whole. */
export function drawPicture([scene, paletteName, label]: Picture): string {
  const palette = PALETTES[paletteName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" viewBox="0 0 1280 720">
  <defs>
    <linearGradient id="backdrop" x2="0" y2="1"><stop stop-color="${palette.deep}"/><stop offset="1" stop-color="${palette.glow}"/></linearGradient>
    <radialGradient id="halo"><stop stop-color="#FFF8DC" stop-opacity=".9"/><stop offset="1" stop-color="#FFF8DC" stop-opacity="0"/></radialGradient>
  </defs>
  <rect width="1280" height="720" fill="url(#backdrop)"/>
  <g transform="translate(640 360)">${SCENES[scene](palette, label)}</g>
</svg>`;
}
