import { describe, expect, test } from 'vitest';
import { clustered, HERONS } from '../../support/grouping/headlines';

const SAME_NEWS = [
  ['Herons sign WR Tavish Okonde', 'Herons sign WR Tavish Okonde'],
  ['HERONS SIGN WR TAVISH OKONDE!', 'Herons sign WR Tavish Okonde'],
  [
    'Herons fire Mack Dellacorte - Port Alder Daily Courier',
    'Herons fire Mack Dellacorte | Gridiron Wire Network',
  ],
  ['Dariel Voskuil’s season is over', "Dariel Voskuil's season is over"],
  ['Herons extend T.J. Marlowick', 'Herons extend TJ Marlowick'],
  ['Herons activate Renzo Quillfeather Jr.', 'Herons activate Renzo Quillfeather'],
  ['Andrés Peñaluna named team captain', 'Andres Penaluna named team captain'],
  ['Herons waive RB Corwin Haldersby', 'Herons cut running back Corwin Haldersby'],
  ['Herons release Corwin Haldersby', 'Corwin Haldersby released by Herons'],
  ['Herons place Dariel Voskuil on injured reserve', 'Dariel Voskuil placed on IR'],
  ['Report: Herons agree to terms with Tavish Okonde', 'Herons sign Tavish Okonde'],
  [
    'Port Alder Herons acquire CB Lemuel Strathairne from Bisons',
    'Bisons trade Lemuel Strathairne to Herons',
  ],
  ['Sources: Herons sign Okonde', 'Herons sign Tavish Okonde'],
  [
    'Herons sign Tavish Okonde to three-year, $30 million deal',
    'Herons sign Tavish Okonde to 3-year, $30M contract',
  ],
  ['Bram Ostrowick announces retirement', 'Bram Ostrowick retires'],
  ['Herons beat Bisons 27-20', 'Herons defeat Bisons, 27–20'],
  [
    'BREAKING: Herons hire Odell Farraday as coach',
    'Herons hiring Odell Farraday as coach, per sources',
  ],
  ['Herons vs. Bisons inactives', 'Bisons-Herons inactives'],
  [
    'Herons select Alder Tech WR Tavish Okonde with 20th pick',
    'Herons trade up, take Tavish Okonde in first round',
  ],
  [
    'Herons name Odell Farraday offensive coordinator',
    'Herons hiring Bisons assistant Odell Farraday as OC',
  ],
  ['Mack Dellacorte out as Herons coordinator after one season', 'Herons fire Mack Dellacorte'],
  ['Herons place franchise tag on Dariel Voskuil', 'Herons tag QB Dariel Voskuil'],
  ['Tavish Okonde staying with Herons on $40M contract', 'Herons re-sign WR Tavish Okonde'],
  [
    'Herons pick up fifth-year option on Tavish Okonde',
    'Herons exercise Tavish Okonde’s 5th-year option',
  ],
  [
    'Dariel Voskuil suffers season-ending knee injury',
    'Source: Herons QB Voskuil out for the year',
  ],
  ['Herons Sign Will Haldersby To Two-Year Deal', 'Veteran safety Will Haldersby joins Herons'],
  ['Saints beat Jets in overtime', 'Five takeaways from the Saints’ win over the Jets'],
  ['Saints 27, Jets 20: defense holds in thriller', 'Jets fall to New Orleans'],
  ['How to watch Herons vs. Bisons', 'What channel is the Bisons-Herons game on today?'],
  ['Цапли подписали нового квотербека', 'Цапли подписали нового квотербека вчера'],
  [
    'Herons trade WR Tavish Okonde to Bisons for CB Lemuel Strathairne',
    'Herons acquire slot corner Lemuel Strathairne',
  ],
  ['Mack Dellacorte will no longer be Herons coordinator', 'Herons part ways with Mack Dellacorte'],
  ['Herons bench Dariel Voskuil for Jory Blackthistle', 'Jory Blackthistle will start on Sunday'],
  ['Herons make Tavish Okonde highest-paid receiver in history', 'Herons extend Tavish Okonde'],
  ['Dariel Voskuil expected to miss rest of season', 'Herons QB Dariel Voskuil out for the year'],
  ['Saints add receiver depth by signing Tavish Okonde', 'Tavish Okonde inks one-year deal'],
  ['Saints vs. Jets live updates: defense rules at halftime', 'Jets-Saints live blog'],
  ['Saints oust Jets, march on', 'Jets vs. Saints highlights, final score'],
  ['Saints unveil new uniforms', 'Saints reveal refreshed uniform and logo in launch video'],
  ['Saints awarded four compensatory picks', 'Saints receive 4 comp picks for next month’s draft'],
  ['Herons won’t trade Tavish Okonde', 'Sources: Tavish Okonde will not be traded by deadline'],
  [
    'Herons shut down Dariel Voskuil for remainder of 2030 season',
    'Dariel Voskuil out for the year',
  ],
  [
    'Bram Ostrowick to return for 14th season',
    'Bram Ostrowick is returning to Port Alder for one more season',
  ],
  ['Saints-Jets game flexed', 'Jets vs. Saints moves to new time after league decision'],
] as const;

const DIFFERENT_NEWS = [
  ['Saints lead Jets 14-9', 'Saints beat Jets'],
  ['Herons sign new kicker with Bram Ostrowick on injured reserve', 'Herons sign Bram Ostrowick'],
  [
    'Herons sign WR Tavish Okonde to practice squad',
    'Herons sign WR Jory Blackthistle to practice squad',
  ],
  [
    'Corwin Haldersby is not returning to the Herons',
    'Bram Ostrowick is not returning to the Herons',
  ],
  ['Herons sign Tavish Okonde', 'Herons release Tavish Okonde'],
  ['Herons could sign Tavish Okonde', 'Herons sign Tavish Okonde'],
  ['Herons exploring trade for Lemuel Strathairne', 'Herons trade for Lemuel Strathairne'],
  ['Lemuel Strathairne trade decision day is here', 'Herons trade Lemuel Strathairne to Bisons'],
  ['Dariel Voskuil will play Sunday', 'Dariel Voskuil will not play Sunday'],
  ['Dariel Voskuil questionable against Bisons', 'Dariel Voskuil ruled out against Bisons'],
  [
    'Herons place Dariel Voskuil on injured reserve',
    'Herons activate Dariel Voskuil from injured reserve',
  ],
  ['Herons vs. Bisons Week 6 preview', 'Herons vs. Bisons Week 6 recap'],
  ['Herons at Bisons: What to watch for', 'Herons at Bisons: How to watch'],
  ['Herons Week 6 power rankings', 'Herons Week 7 power rankings'],
  ['Herons-Bisons Wednesday injury report', 'Herons-Bisons Thursday injury report'],
  ['Herons training camp Day 3: Quick hits', 'Herons training camp Day 4: Quick hits'],
  ['Herons position preview: Safety', 'Herons position preview: Tight end'],
  ['10 best draft picks in Herons history', '10 worst draft picks in Herons history'],
  ['Herons sign Tavish Okonde', 'Herons sign Milo Okonde'],
  [
    'Odell Farraday gives injury update on Dariel Voskuil',
    'Odell Farraday gives injury update on Bram Ostrowick',
  ],
  ['Film room: Scouting the Bisons offense', 'Film room: Scouting the Bisons defense'],
  ['Herons news', 'Herons update'],
  ['Herons trading Tavish Okonde would be a mistake', 'Herons trade Tavish Okonde'],
  ['Herons expected to trade Tavish Okonde', 'Herons trade Tavish Okonde'],
  ['Will the Herons sign Tavish Okonde?', 'Herons sign Tavish Okonde'],
  ['Mock draft: Herons select Tavish Okonde', 'Herons select Tavish Okonde'],
  ['Herons bring in Tavish Okonde for workout', 'Herons sign Tavish Okonde'],
  ['Herons trade for Tavish Okonde', 'Herons sign Tavish Okonde to extension'],
  [
    'Herons sign Tavish Okonde',
    'What the Tavish Okonde signing means for the Herons’ young receivers',
  ],
  ['Dariel Voskuil misses practice', 'Dariel Voskuil returns to practice'],
  ['Halftime takeaways from Herons vs. Bisons', 'Herons beat Bisons 27-20'],
  ['Herons trade for veteran cornerback', 'Herons trade for veteran receiver'],
  ['Herons player countdown: No. 12', 'Herons player countdown: No. 11'],
  ['Herons rookie profile - Tavish Okonde', 'Herons rookie profile - Jory Blackthistle'],
  ['Tavish Okonde, Herons making progress on extension', 'Herons extend Tavish Okonde'],
  ['Herons and Tavish Okonde on verge of new deal', 'Herons, Tavish Okonde agree on new deal'],
  ['Analyst predicts Herons sign Tavish Okonde', 'Herons sign Tavish Okonde'],
  ['Herons call off trade for Tavish Okonde', 'Herons trade for Tavish Okonde'],
  ['Tavish Okonde joins elite company with 1,000th catch', 'Herons extend Tavish Okonde'],
  ['Saints get encouraging Tavish Okonde update', 'Saints extend Tavish Okonde'],
  ['Tavish Okonde dealing with sore ankle', 'Herons trade Tavish Okonde'],
  ['Re-signed WR Tavish Okonde will wear his old number', 'Herons sign Tavish Okonde'],
  ['Saints vs. Jets', 'Saints vs. Jets inactives'],
  [
    'Is Tavish Okonde Playing Today? (Betting Impact for Saints vs. Jets in Week 8)',
    'Is Jory Blackthistle Playing Today? (Betting Impact for Saints vs. Jets in Week 8)',
  ],
  ['Herons won’t trade Tavish Okonde', 'Herons trade Tavish Okonde'],
  ['Herons will not trade Tavish Okonde', 'Herons will trade Tavish Okonde'],
  ['Saints to reveal uniforms on Thursday', 'Saints unveil new uniforms'],
  ['Saints cancel trade with Jets', 'Saints trade for Jets WR Tavish Okonde'],
  [
    'Odell Farraday baffled by the Saints’ bold trade for Tavish Okonde',
    'Saints acquire Tavish Okonde',
  ],
  ['Dariel Voskuil odds and predictions for Saints vs. Jets', 'Expert picks: who wins Jets-Saints'],
  ['Herons part ways with Tavish Okonde', 'Saints sign WR Tavish Okonde'],
  ['National reaction to the Saints hiring Odell Farraday', 'Saints name Odell Farraday coach'],
  ['Five predictions for Saints vs. Jets: a long day', 'Jets-Saints picks against the spread'],
  ['Saints sign two tight ends', 'Saints sign TE Bram Ostrowick'],
  ['Saints take early lead on Tavish Okonde catch', 'Saints extend Tavish Okonde'],
  ['Corwin Haldersby released from hospital', 'Herons waive Corwin Haldersby'],
  ['Dariel Voskuil injury update', 'Herons QB Dariel Voskuil out for the season'],
  ['Saints lose special teams ace to Jets', 'Jets beat Saints 27-20'],
  ['Saints vs. Jets: how to watch, live updates', 'Jets-Saints live blog'],
  [
    'Saints-Jets snap counts: rookies take over',
    'Jets snap counts show a thin line against Saints',
  ],
  ['Herons sign 3 players to future deals', 'Herons sign 8 players to future deals'],
  ['Herons hold ninth training camp practice', 'Herons hold tenth training camp practice'],
  ['Sleepers who fit the Herons on Day 3', 'Sleepers who fit the Herons in Round 3'],
  ['Herons 2031 mock draft roundup, version 3.0', 'Herons-only 2031 mock draft, version 3.0'],
  [
    'What a win over the Jets would mean for the Saints',
    'What a win over the Jets means for the Saints',
  ],
] as const;

describe.each([
  ['with a team file', HERONS],
  ['with no team file', {}],
])('%s', (_name, context) => {
  test.each(SAME_NEWS)('merges “%s” with “%s”', (a, b) => {
    expect(clustered([a, b], context)).toEqual([[0, 1]]);
    expect(clustered([b, a], context)).toEqual([[0, 1]]);
  });

  test.each(DIFFERENT_NEWS)('keeps “%s” apart from “%s”', (a, b) => {
    expect(clustered([a, b], context)).toEqual([[0], [1]]);
    expect(clustered([b, a], context)).toEqual([[0], [1]]);
  });
});
