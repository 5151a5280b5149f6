import * as v from 'valibot';
import { wordsOf } from '../text';
import { isWebUrl } from '../urls';
import type { Catalogue } from './catalogue';

/** The catalogue is one document, and so is the state of all its sources. */
const MAX_SOURCES = 300;
const MAX_TOPICS = 2000;
const MAX_CHANNELS = 50;
const MAX_ID_LENGTH = 64;
const MAX_NAME_LENGTH = 80;

const URL_USERINFO = /^https?:\/\/[^/?#]*@/i;

const Text = v.pipe(
  v.string('must be text in quotes'),
  v.excludes('\ufffd', 'has an invalid character: save the file as UTF-8'),
  v.transform((text) => text.replace(/\s+/g, ' ')),
  v.trim(),
  v.normalize(),
);

const Name = v.pipe(
  Text,
  v.check((name) => wordsOf(name).length > 0, 'must have a letter or a digit'),
  v.maxLength(MAX_NAME_LENGTH, `must be at most ${MAX_NAME_LENGTH} characters`),
);

const Id = v.pipe(
  Text,
  v.regex(/^[a-z0-9][\w-]*$/i, 'must be letters, digits and hyphens, like "hogs-haven"'),
  v.maxLength(MAX_ID_LENGTH, `must be at most ${MAX_ID_LENGTH} characters`),
);

function either<Word extends string>(one: Word, other: Word): v.GenericSchema<string, Word> {
  return v.pipe(Text, v.toLowerCase(), v.picklist([one, other], `must be "${one}" or "${other}"`));
}

/** A misspelt field is refused, since it would otherwise be silently lost. */
function fields<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.StrictObjectSchema<Entries, v.ErrorMessage<v.StrictObjectIssue>> {
  return v.strictObject(entries, ({ expected }) => {
    if (expected === 'never') return `is not one of ${Object.keys(entries).join(', ')}`;
    return expected === 'Object' ? 'must be an object in { }' : 'is missing';
  });
}

function listOf<Item extends { id: string }>(
  item: v.GenericSchema<unknown, Item>,
  max: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(item, 'must be a list in [ ]'),
    v.maxLength(max, `must have at most ${max} entries`),
    v.checkItems(
      ({ id }, index, all) => all.length > max || all.findIndex((o) => o.id === id) === index,
      'has the id of an earlier entry',
    ),
  );
}

const Aliases = v.optional(v.array(Name, 'must be a list in [ ]'), []);

/** `teams/NAME.json`, as an operator writes it. Each message completes a field's name. */
export const TeamFileSchema: v.GenericSchema<unknown, Catalogue> = fields({
  team: fields({
    name: Name,
    nickname: Name,
    abbreviation: v.pipe(
      Text,
      v.toUpperCase(),
      v.regex(/^[A-Z]{2,4}$/, 'must be 2 to 4 letters, like "WSH"'),
    ),
    aliases: Aliases,
    color: v.pipe(Text, v.regex(/^#[0-9a-f]{6}$/i, 'must be a colour like "#5A1414"')),
  }),
  sources: listOf(
    fields({
      id: Id,
      name: Name,
      domain: v.pipe(
        Text,
        v.toLowerCase(),
        v.regex(/^[^\s/@]+$/, 'must be a host name, like "hogshaven.com"'),
        v.transform((domain) => domain.replace(/^www\./, '')),
      ),
      feedUrl: v.pipe(
        Text,
        v.check((url) => isWebUrl(url) && URL.canParse(url), 'must be an http(s) address'),
        v.check(
          (url) => !URL_USERINFO.test(url),
          'must not hold a login, since sources are public',
        ),
      ),
      active: v.optional(v.boolean('must be true or false'), true),
      scope: v.optional(either('team', 'league'), 'team'),
    }),
    MAX_SOURCES,
  ),
  topics: listOf(
    fields({
      id: Id,
      name: Name,
      kind: either('player', 'subject'),
      aliases: Aliases,
    }),
    MAX_TOPICS,
  ),
  channels: v.optional(listOf(fields({ id: Id, name: Name }), MAX_CHANNELS), []),
});

/**
 * The catalogue once a team file is loaded. What the file no longer lists is kept but switched off:
 * old stories still name their source, and fans keep their follows of a player who has left.
 */
export function catalogueAfter(stored: Catalogue | undefined, file: Catalogue): Catalogue {
  const sources = unlisted(stored?.sources, file.sources).map((s) => ({ ...s, active: false }));
  const topics = unlisted(stored?.topics, file.topics).map((t) => ({ ...t, retired: true }));
  return { ...file, sources: [...file.sources, ...sources], topics: [...file.topics, ...topics] };
}

function unlisted<Item extends { id: string }>(stored: Item[] = [], listed: Item[]): Item[] {
  const ids = new Set(listed.map(({ id }) => id));
  return stored.filter(({ id }) => !ids.has(id));
}
