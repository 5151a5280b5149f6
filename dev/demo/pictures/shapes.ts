import { escapeUTF8 } from 'entities';
import { GOLD, INK, WHITE } from './palettes';

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** A fixed number from 0 to 1 that looks random, for stars and crowds. */
export function scatter(index: number): number {
  return Math.round(Math.abs(Math.sin(index * 127.1) * 43758.5) % 1000) / 1000;
}

export function place(x: number, y: number, scale: number, shape: string, turn = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`;
}

export function line(path: string, color: string, width: number, extra = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${extra}/>`;
}

export function lettering(text: string, y: number, size: number, color: string): string {
  return `<text y="${y}" font-size="${size}" fill="${color}" text-anchor="middle" font-family="Helvetica Neue, Helvetica, Arial, sans-serif" font-weight="900">${escapeUTF8(text)}</text>`;
}

export function rays(): string {
  const ray = '<path d="M0 0L900 -80V80Z" fill="#fff" opacity=".07"/>';
  return repeat(18, (index) => place(0, 0, 1, ray, index * 20));
}

export function rings(): string {
  return repeat(5, (index) => `<circle r="${300 + index * 95}" fill="#fff" opacity=".045"/>`);
}

export function shadow(y: number, width: number): string {
  return `<ellipse cy="${y}" rx="${width}" ry="20" fill="${INK}" opacity=".22"/>`;
}

export function anchor(color: string): string {
  const ring = `<circle cy="-46" r="11" fill="none" stroke="${color}" stroke-width="8"/>`;
  const arms =
    'M0 -34V52M-24 -16H24M-46 14Q-38 50 0 52Q38 50 46 14M-55 26L-46 12L-32 22M55 26L46 12L32 22';
  return ring + line(arms, color, 10);
}

export function peak(color: string): string {
  return `<path d="M-62 40L-14 -48L12 -2L26 -22L62 40Z" fill="${color}"/>`;
}

/** Faces right, about 420 wide. */
export function helmet(shell: string, stripe: string, emblem: string): string {
  const mask =
    'M60 50L196 58Q214 60 210 80L198 140Q194 158 174 154L66 116M66 86L204 106M142 56L134 138M150 -14L176 -16';
  return `<path d="M60 -20L150 -20L130 60L70 110Z" fill="${INK}" opacity=".55"/>
    <path d="M-168 78C-214 -30 -156 -160 -14 -162C88 -164 156 -98 166 -16L84 -6Q52 0 58 32L74 110Q78 152 34 152L-26 142Q-70 108 -146 108Z" fill="${shell}"/>
    <path d="M-168 78C-186 36 -188 -8 -174 -48C-160 50 -70 84 70 92L74 110Q78 152 34 152L-26 142Q-70 108 -146 108Z" fill="${INK}" opacity=".14"/>
    ${line('M-173 -14C-164 -96 -100 -150 -14 -152C72 -153 134 -104 153 -38', stripe, 20)}
    <circle cx="4" cy="92" r="17" fill="${INK}" opacity=".75"/>
    ${place(-36, -24, 1.1, emblem, -8)}${line(mask, '#C9D2E0', 14)}`;
}

/** About 520 wide and 500 high. */
export function jersey(cloth: string, print: string, number: string): string {
  const cuff = line('M-243 -66L-162 -34', GOLD, 16) + line('M-233 -94L-158 -64', print, 9);
  return `<path d="M-70 -246Q0 -218 70 -246L184 -208Q214 -196 224 -160L264 -36L164 4L148 -30L156 236Q0 262 -156 236L-148 -30L-164 4L-264 -36L-224 -160Q-214 -196 -184 -208Z" fill="${cloth}"/>
    <path d="M148 -30L156 236Q110 244 70 246Q136 120 148 -30Z" fill="${INK}" opacity=".12"/>
    <path d="M-70 -244Q0 -218 70 -244Q52 -176 0 -152Q-52 -176 -70 -244Z" fill="${INK}" opacity=".6"/>
    ${line('M-70 -240Q-52 -176 0 -152Q52 -176 70 -240', cloth === GOLD ? WHITE : GOLD, 16)}
    ${cuff}<g transform="scale(-1 1)">${cuff}</g>
    ${place(0, -106, 0.42, anchor(print))}${lettering(number, 132, 230, print)}`;
}

/** Lies level, about 480 wide. */
export function football(): string {
  const laces = repeat(6, (index) => line(`M${-65 + index * 26} -62v44`, WHITE, 10));
  return `<path d="M-240 0C-170 -190 170 -190 240 0C170 190 -170 190 -240 0Z" fill="#A5522A"/>
    <path d="M-240 0C-120 110 120 110 240 0C170 190 -170 190 -240 0Z" fill="#763518"/>
    ${line('M-152 -94Q-128 0 -152 94M152 -94Q128 0 152 94', WHITE, 20)}
    ${line('M-232 -4Q0 -76 232 -4', '#5E2810', 4)}${line('M-88 -38Q0 -44 88 -38', WHITE, 10)}${laces}`;
}

/** A field that runs from the horizon at `top` to the foot of the picture. */
export function turf(top: number): string {
  const strip = (index: number): string => {
    const [far, near] = [(index - 8) * 90, (index - 8) * 250];
    return `<path d="M${far} ${top}h90L${near + 250} 360H${near}Z" fill="${index % 2 ? '#1F8A4C' : '#27A059'}"/>
      ${line(`M${far} ${top}L${near} 360`, '#fff', 4, 'opacity=".7"')}`;
  };
  return repeat(16, strip);
}
