import { GOLD, INK, type Palette, WHITE } from './palettes';
import { anchor, football, lettering, line, place, repeat, scatter, shadow, turf } from './shapes';

function stands(top: number, foot: number): string {
  const fan = (index: number): string => {
    const x = scatter(index) * 1280 - 640;
    const y = top + 14 + scatter(index + 900) * (foot - top - 24);
    return `<circle cx="${x.toFixed(0)}" cy="${y.toFixed(0)}" r="4" fill="${index % 3 ? WHITE : GOLD}" opacity=".55"/>`;
  };
  return `<path d="M-640 ${top - 80}Q0 ${top + 70} 640 ${top - 80}V${foot}H-640Z" fill="${INK}" opacity=".88"/>${repeat(220, fan)}`;
}

function floodlight(): string {
  const lamp = (index: number): string =>
    `<circle cx="${-54 + (index % 4) * 36}" cy="${-18 + Math.floor(index / 4) * 36}" r="14" fill="#FFFBE6"/>`;
  return `<circle r="260" fill="url(#halo)"/><path d="M-70 30L-300 520H300L70 30Z" fill="#fff" opacity=".09"/>
    <rect x="-7" width="14" height="330" fill="${INK}"/>
    <rect x="-80" y="-44" width="160" height="88" rx="12" fill="${INK}"/>${repeat(8, lamp)}`;
}

export function stadium(): string {
  const lights = [-560, -190, 190, 560].map((x) => place(x, -200, 1, floodlight())).join('');
  return lights + stands(40, 160) + turf(160);
}

export function goalposts(): string {
  return `<circle cy="110" r="420" fill="url(#halo)"/>${stands(170, 260)}${turf(260)}
    ${line('M0 320V90M-190 -290V90H190V-290', '#FFD83D', 24)}${place(20, -130, 0.42, football(), -52)}`;
}

export function ball(): string {
  const blur = (index: number): string =>
    `<circle cx="${index * 84 - 630}" cy="${-300 + scatter(index + 5) * 260}" r="${26 + scatter(index + 40) * 44}" fill="#fff" opacity=".11"/>`;
  return repeat(16, blur) + turf(130) + shadow(214, 210) + place(0, 24, 1.2, football(), -22);
}

export function midfield(): string {
  const yards = (index: number): string => {
    const x = (index - 4) * 200;
    const marks = repeat(
      4,
      (mark) => `M${x + 40 + mark * 40} -215v26M${x + 40 + mark * 40} 189v26`,
    );
    return `<rect x="${x}" y="-600" width="200" height="1200" fill="${index % 2 ? '#1F8A4C' : '#27A059'}"/>
      ${line(`M${x} -600V600${marks}`, WHITE, 7)}`;
  };
  const numbers = [-400, 0, 400].map((x) =>
    place(x, 0, 1, lettering(x ? '4 0' : '5 0', 310, 84, WHITE)),
  );
  const badge = `<circle r="165" fill="#12305F" stroke="${WHITE}" stroke-width="12"/>${place(0, 4, 1.9, anchor(GOLD))}`;
  return place(0, 0, 1, repeat(8, yards) + numbers.join('') + badge, -12);
}

export function harbor({ deep }: Palette): string {
  const tower = (index: number): string => {
    const [x, height] = [index * 72 - 650, 70 + scatter(index + 3) * 190];
    const windows = repeat(
      Math.floor(height / 36),
      (row) => `M${x + 16 + (row % 2) * 24} ${190 - height + row * 32}h10`,
    );
    return `<rect x="${x}" y="${170 - height}" width="66" height="${height}" fill="${deep}" opacity=".8"/>${line(windows, GOLD, 7)}`;
  };
  const ripples = repeat(
    26,
    (index) => `M${scatter(index + 70) * 1200 - 620} ${195 + index * 6}h${40 + (index % 4) * 24}`,
  );
  const lighthouse = `<path d="M0 -200L-820 -330V-110ZM0 -200L820 -330V-110Z" fill="#FFF3C4" opacity=".3"/>
    <circle cy="-200" r="190" fill="url(#halo)"/><path d="M-46 -160H46L78 250H-78Z" fill="${WHITE}"/>
    <path d="M-52 -84H52L58 -6H-58ZM-64 76H64L71 160H-71Z" fill="#D93A3A"/>
    <rect x="-34" y="-232" width="68" height="66" fill="#FFE58A"/>
    <path d="M-52 -230L0 -284L52 -230ZM-64 -172H64V-152H-64ZM-220 360Q-150 226 0 236Q150 226 230 360Z" fill="${INK}"/>`;
  return `${repeat(18, tower)}<rect x="-640" y="170" width="1280" height="190" fill="${deep}"/>
    ${line(ripples, '#fff', 4, 'opacity=".25"')}${lighthouse}`;
}
