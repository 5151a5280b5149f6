import { GOLD, INK, NAVY, type Palette, WHITE } from './palettes';
import * as shapes from './shapes';
import { anchor, lettering, line, place, rays, repeat, rings, shadow } from './shapes';

export function jersey({ body, trim }: Palette, label = '1'): string {
  return rays() + shadow(300, 190) + place(0, 0, 1.1, shapes.jersey(body, trim, label));
}

export function helmet({ body, trim }: Palette): string {
  const shell = shapes.helmet(body, body === GOLD ? WHITE : GOLD, anchor(trim));
  return rings() + shadow(256, 240) + place(-16, 0, 1.45, shell, -6);
}

export function matchup(): string {
  const home = place(-176, 0, 0.8, shapes.helmet(WHITE, GOLD, anchor(NAVY)), 6);
  const away = place(-176, 0, 0.8, shapes.helmet('#23262E', WHITE, shapes.peak(WHITE)), 6);
  return `<path d="M90 -360H640V360H-90Z" fill="#E2572B"/>${rays()}${line('M90 -360L-90 360', WHITE, 10)}
    ${home}<g transform="scale(-1 1)">${away}</g>`;
}

export function trade({ body, trim }: Palette, label = '1'): string {
  const arrow = line('M-286 -76A296 296 0 0 1 242 -170M172 -186L246 -164L258 -240', GOLD, 26);
  return (
    rings() +
    arrow +
    place(0, 0, 1, arrow, 180) +
    place(0, 6, 0.76, shapes.jersey(body, trim, label))
  );
}

export function lockers({ body, trim }: Palette, label = '1'): string {
  const stall = (number: string, index: number): string =>
    place(
      (index - 1) * 480,
      0,
      1,
      `<rect x="-222" y="-330" width="444" height="590" rx="16" fill="${INK}" opacity=".5"/>
      <circle cy="-250" r="230" fill="url(#halo)" opacity=".5"/>${line('M0 -330V-220L-110 -170H110L0 -220', '#C9D2E0', 9)}
      ${place(0, 0, 0.78, shapes.jersey(body, trim, number))}`,
    );
  return `${['72', label, '54'].map(stall).join('')}<path d="M-640 268H640V312H-640Z" fill="#C98B4A"/><path d="M-640 312H640V360H-640Z" fill="${INK}"/>`;
}

export function medical(): string {
  const pulse = 'M-640 30H-470L-430 -70L-380 130L-340 30H340L380 -90L430 120L470 30H640';
  return `${rings()}${line(pulse, '#fff', 12, 'opacity=".5"')}${shadow(240, 250)}
    ${line('M-86 -140V-196Q-86 -216 -66 -216H66Q86 -216 86 -196V-140', NAVY, 28)}
    <rect x="-250" y="-150" width="500" height="360" rx="48" fill="${WHITE}"/>
    <path d="M-190 -150h30V210h-30ZM160 -150h30V210h-30Z" fill="${NAVY}" opacity=".14"/>
    <path d="M-38 -80H38V-8H110V68H38V140H-38V68H-110V-8H-38Z" fill="#E03B3B"/>`;
}

export function microphones(): string {
  const wall = repeat(45, (index) =>
    place(
      (index % 9) * 160 - 640 + (Math.floor(index / 9) % 2) * 80,
      Math.floor(index / 9) * 150 - 300,
      0.62,
      anchor('#fff'),
    ),
  );
  const microphone = (foam: string, flag: string, mark: string): string =>
    `<path d="M-30 0H30L20 520H-20Z" fill="${INK}"/><rect x="-70" y="-190" width="140" height="200" rx="70" fill="${foam}"/>
    ${line('M-38 -120Q-34 -154 -6 -160', '#fff', 12, 'opacity=".45"')}<rect x="-84" y="30" width="168" height="130" rx="14" fill="${flag}"/>${mark}`;
  return `<g opacity=".14">${wall}</g>
    ${place(-200, 60, 0.9, microphone('#E03B3B', WHITE, lettering('9', 130, 100, '#E03B3B')), -16)}
    ${place(200, 60, 0.9, microphone('#2B303B', '#0B6B6B', lettering('T', 130, 100, WHITE)), 16)}
    ${place(0, -40, 1.1, microphone(GOLD, NAVY, place(0, 96, 0.85, anchor(WHITE))))}`;
}

export function contract(): string {
  const page = `<rect x="-196" y="-256" width="420" height="540" rx="20" fill="${INK}" opacity=".2"/>
    <rect x="-210" y="-270" width="420" height="540" rx="20" fill="${WHITE}"/>${place(0, -176, 0.95, anchor(NAVY))}
    ${line('M-146 -70H146M-146 -24H146M-146 22H60M-146 206H146', '#C3CCDB', 14)}
    ${line('M-140 170C-90 60 -60 90 -96 168C-60 110 -40 120 -36 160C-10 120 0 170 30 146S70 160 96 140', '#1552C7', 10)}`;
  const pen = `<path d="M0 0L-22 -60H22Z" fill="${GOLD}"/><rect x="-24" y="-340" width="48" height="284" rx="16" fill="${INK}"/><path d="M-24 -250h48v18h-48Z" fill="${GOLD}"/>`;
  return rays() + place(-20, 0, 1, page, -7) + place(98, 128, 1, pen, 32);
}

export function tickets({ body, trim }: Palette, label = 'HOME'): string {
  const ticket = (paper: string, print: string): string =>
    `<path d="M-280 -130H280V-32A32 32 0 0 0 280 32V130H-280V32A32 32 0 0 0 -280 -32Z" fill="${paper}"/>
    ${line('M-104 -112V112', print, 6, 'stroke-dasharray="4 18"')}${place(-178, 0, 0.9, anchor(print))}
    ${place(74, 0, 1, lettering(label, 14, 92, print) + lettering('ADMIT ONE', 70, 34, print))}`;
  return (
    rays() +
    place(0, -84, 1, ticket('#E03B3B', WHITE), -18) +
    place(0, 84, 1.04, ticket(body, trim), 6)
  );
}
