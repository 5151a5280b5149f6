import { GOLD, INK, type Palette, WHITE } from './palettes';
import { lettering, line, place, repeat } from './shapes';

const CORAL = '#FF7A6B';

function grid(): string {
  const lines = repeat(17, (index) => `M${index * 80 - 640} -360V360M-640 ${index * 80 - 360}H640`);
  return line(lines, '#fff', 2, 'opacity=".1"');
}

/** A line that ends at (x, y) in an arrowhead, turned clockwise from straight up. */
function route(path: string, x: number, y: number, turn: number, color: string): string {
  return (
    line(`${path} ${x} ${y}`, color, 15) +
    place(x, y, 1, line('M-28 30L0 0L28 30', color, 15), turn)
  );
}

function blocker(x: number, y: number): string {
  return `<circle cx="${x}" cy="${y}" r="29" fill="none" stroke="${WHITE}" stroke-width="13"/>`;
}

function defender(x: number, y: number): string {
  return place(x, y, 1, line('M-25 -25L25 25M25 -25L-25 25', CORAL, 14));
}

export function passPlay(): string {
  const offense = [-480, -270, -90, 0, 90, 270, 480].map((x) => blocker(x, 140)).join('');
  const defense = [-400, -90, 0, 90, 400].map((x) => defender(x, 40)).join('');
  return `${grid()}${offense}${blocker(0, 260)}${defense}${defender(-220, -230)}${defender(250, -220)}
    ${route('M-270 100V-60L', 10, -270, 53, GOLD)}${route('M270 100V-80L', 20, -80, -90, WHITE)}
    ${route('M-480 100L', -480, -250, 0, WHITE)}${route('M480 100V-100L', 570, -200, 42, WHITE)}`;
}

export function blitz(): string {
  const offense = [-480, -200, -100, 0, 100, 200, 480].map((x) => blocker(x, 40)).join('');
  const defense = [-480, -270, -60, 270, 480].map((x) => defender(x, -110)).join('');
  return `${grid()}${offense}${blocker(0, 250)}${defense}${defender(110, -250)}
    ${route('M-280 -60Q-330 220', -70, 246, 96, GOLD)}${route('M280 -60Q330 220', 70, 246, -96, GOLD)}
    ${route('M100 -200Q44 -100', 50, 160, 180, CORAL)}`;
}

export function chart({ body }: Palette): string {
  const heights = [90, 150, 120, 200, 170, 290, 380, 470, 420, 500, 540];
  const bars = heights.map(
    (height, index) =>
      `<rect x="${index * 116 - 624}" y="${360 - height}" width="88" height="${height + 20}" rx="16" fill="${index === 7 ? body : '#fff'}" opacity="${index === 7 ? 1 : 0.3}"/>`,
  );
  return (
    grid() +
    bars.join('') +
    route('M-640 170L-440 90L-330 140L-220 30L-110 80L', 230, -240, 47, body)
  );
}

export function scoreboard(_palette: Palette, label = '0:00'): string {
  const bulbs = repeat(
    26,
    (index) =>
      `<circle cx="${(index % 13) * 42 - 252}" cy="${index < 13 ? -178 : 138}" r="10" fill="#FFF3C4"/>`,
  );
  return `${grid()}<circle r="520" fill="url(#halo)" opacity=".45"/>${line('M-170 160V380M170 160V380', INK, 30)}
    <rect x="-300" y="-220" width="600" height="400" rx="36" fill="${INK}"/>${bulbs}
    ${lettering(label, 52, 200, GOLD)}`;
}
