import { HOUR } from '@domain/time';
import type { Picture } from '../demo/pictures';
import { demoTeam } from '../demo/team';
import type { StandInChannel, Upload } from './dataApi';

type DemoUpload = [
  hoursAgo: number,
  length: string,
  picture: Picture,
  title: string,
  extras?: Partial<Upload>,
];

// prettier-ignore
const UPLOADS: Record<string, DemoUpload[]> = {
  UCadmirals: [
    [0.7, '1M42S', ['matchup', 'night'], 'Game trailer: Admirals vs. Peaks'],
    [3, '2M58S', ['stadium', 'sunset'], 'The Admirals arrive for game day'],
    [20, '11M5S', ['microphones', 'sky'], 'Coach Garrity: “We know what’s at stake”'],
    [27, '6M31S', ['helmet', 'gold'], 'Mic’d up: Malachi Strand never stops talking'],
    [14, '3M12S', ['lockers', 'night'], 'Dorian Voss’s first day in Harbor City'],
    [52, '8M47S', ['microphones', 'violet'], 'Beckett Lowery on facing the Peaks’ pass rush'],
    [75, '4M20S', ['harbor', 'sunset'], 'Rookies spend a morning on the harbor tugboats'],
    [101, '2M9S', ['goalposts', 'sea'], 'Every angle of Mateo Ibáñez’s 57-yard winner'],
    [146, '24M36S', ['ball', 'ember'], 'All Hands, episode 7: The long road home'],
    [164, '12M14S', ['midfield', 'pine'], 'Full highlights from last week', { embeddable: false }],
  ],
  UCtidelinepod: [
    [1, '0S', ['microphones', 'ember'], 'Watch along: Admirals vs. Peaks', { broadcast: 'live' }],
    [9, '1H4M18S', ['harbor', 'sea'], 'Three things that decide the Peaks game'],
    [31, '38M2S', ['medical', 'sky'], 'Injury report: who can go, and who steps up?'],
    [56, '47M40S', ['chart', 'violet'], 'Every path to the playoffs, explained'],
    [80, '52M11S', ['contract', 'gold'], 'What will it cost to keep this offense together?'],
    [122, '41M27S', ['tickets', 'night'], 'Mailbag: your boldest predictions'],
    [160, '58M54S', ['trade', 'pine'], 'Grading the front office’s year so far'],
    [215, '1H12M3S', ['stadium', 'night'], 'The ten loudest nights in Harbor City history'],
  ],
  UCfilmroom: [
    [5, '14M22S', ['passPlay', 'pine'], 'How Beckett Lowery beats two-high coverage'],
    [23, '17M49S', ['blitz', 'violet'], 'The blitz the Peaks can’t pick up', { embeddable: false }],
    [49, '12M3S', ['ball', 'sky'], 'Remy Castell’s vision, in five runs'],
    [70, '19M30S', ['chart', 'night'], 'Why third down flipped for this defense'],
    [97, '9M56S', ['passPlay', 'night'], 'One route, three touchdowns: the red-zone answer'],
    [140, '15M8S', ['helmet', 'sea'], 'Scouting report: the Summit Peaks’ offense'],
    [190, '21M44S', ['blitz', 'ember'], 'Simulated pressure, drawn up from scratch'],
    [240, '13M17S', ['midfield', 'sunset'], 'Field position is winning Harbor City games'],
  ],
};

export function demoThumbnail(channelId: string, index: number): Picture | undefined {
  return UPLOADS[channelId]?.[index]?.[2];
}

export function demoChannels(origin: string, openedAt: Date): StandInChannel[] {
  return demoTeam(origin).channels.map((channel) => ({
    ...channel,
    uploads: (UPLOADS[channel.id] ?? []).map(([hoursAgo, length, , title, extras], index) => ({
      id: `${channel.id.slice(2)}-${index}`,
      title,
      publishedAt: new Date(openedAt.getTime() - hoursAgo * HOUR).toISOString(),
      duration: `PT${length}`,
      thumbnailUrl: `${origin}/videos/thumbnails/${channel.id}/${index}.svg`,
      ...extras,
    })),
  }));
}
