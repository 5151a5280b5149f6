import { createTeamMatcher, createTopicMatcher } from '@domain/grouping/topics';
import { expect, test } from 'vitest';

function matches(title: string, [name = '', ...aliases]: string[]) {
  return createTopicMatcher([{ id: 'topic', name, aliases }])({ title, summary: '' }).length > 0;
}

test.each([
  ['Big day for Okonde.', ['Tavish Okonde', 'Okonde']],
  ["Okonde's catch seals it", ['Tavish Okonde', 'Okonde']],
  ['Coach: ‘Okonde’ is the answer', ['Tavish Okonde', 'Okonde']],
  ['Voskuil-to-Okonde pass wins it', ['Tavish Okonde', 'Okonde']],
  ['Tavish\u00a0 Okonde returns', ['Tavish Okonde']],
  ['De’Vontre Haldersby returns', ["De'Vontre Haldersby"]],
  ['DeVontre Haldersby returns', ["De'Vontre Haldersby"]],
  ['A.J. Marlowick limited', ['A.J. Marlowick']],
  ['AJ Marlowick limited', ['A.J. Marlowick']],
  ['A. J. Marlowick limited', ['A.J. Marlowick']],
  ['Renzo Quillfeather Jr. signs', ['Renzo Quillfeather Jr.']],
  ['Renzo Quillfeather Jr signs', ['Renzo Quillfeather Jr.']],
  ['Renzo Quillfeather signs', ['Renzo Quillfeather Jr.', 'Renzo Quillfeather']],
  ['Jory Ashby\u2011Nkemelu starts', ['Jory Ashby-Nkemelu']],
  ['Pen\u0303aluna hits from 58', ['Andrés Peñaluna', 'Peñaluna']],
  ['Voskuil (IR) eyes return', ['Injuries', 'injury', 'IR', 'injured reserve']],
  ['PUP/IR moves explained', ['Injuries', 'injury', 'IR', 'injured reserve']],
  ['Kemet Ra St Brown scores', ['Kemet-Ra St. Brown', 'St. Brown']],
])('“%s” has the topic %j', (title, names) => {
  expect(matches(title, names)).toBe(true);
  expect(matches(title.toUpperCase(), names)).toBe(true);
});

test.each([
  ['Okondez joins the staff', ['Tavish Okonde', 'Okonde']],
  ['Raj Marlowick visits', ['A.J. Marlowick']],
  ['Renzo Quillfeather Sr. honoured', ['Renzo Quillfeather Jr.']],
  ['Jory Ashby starts', ['Jory Ashby-Nkemelu']],
  ['Renée Voskuil joins front office', ['Ren Tallowby', 'Ren']],
  ['Irving Tallowby to play in Ireland', ['Injuries', 'injury', 'IR', 'injured reserve']],
  ['Voskuil injured in practice', ['Injuries', 'injury', 'IR', 'injured reserve']],
  ['First Brown touchdown of the year', ['Kemet-Ra St. Brown', 'St. Brown']],
  ["Brown's catch seals it", ['Browns']],
  ['Herons win again', ['Trades', '']],
])('“%s” lacks the topic %j', (title, names) => {
  expect(matches(title, names)).toBe(false);
});

const topicsOf = createTopicMatcher([
  { id: 'reserve', name: 'Injured reserve', aliases: [] },
  { id: 'injuries', name: 'Injuries', aliases: ['injured'] },
  { id: 'okonde', name: 'Tavish Okonde', aliases: ['Okonde'] },
]);

test('gives each topic of the title and the summary once, overlapping ones too', () => {
  expect(
    topicsOf({ title: 'Tavish Okonde is out', summary: 'Okonde goes on injured reserve.' }),
  ).toEqual(['injuries', 'okonde', 'reserve']);
});

test('a phrase does not run from the title into the summary', () => {
  expect(topicsOf({ title: 'Kicker injured', summary: 'Reserve steps in' })).toEqual(['injuries']);
});

test('an item names the team by its nickname or an alias, not by its city', () => {
  const namesTeam = createTeamMatcher({
    name: 'Port Alder Herons',
    nickname: 'Herons',
    aliases: ['Big Birds'],
  });
  expect(namesTeam({ title: 'Week 6 picks', summary: 'The Herons’ run ends.' })).toBe(true);
  expect(namesTeam({ title: 'Big Birds win', summary: '' })).toBe(true);
  expect(namesTeam({ title: 'Port Alder hosts a marathon', summary: 'A heron watched.' })).toBe(
    false,
  );
});
