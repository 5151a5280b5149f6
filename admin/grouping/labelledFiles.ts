import { decodeHTML } from 'entities';
import * as v from 'valibot';
import { readText } from '../files';

const MAX_FILE_MEGABYTES = 50;

// The pipeline decodes entities before grouping sees a title.
const TitleSchema = v.pipe(
  v.string(),
  v.transform((title) => decodeHTML(title)),
);

const TimeSchema = v.pipe(
  v.string(),
  v.check((time) => !Number.isNaN(Date.parse(time)), 'Not a date'),
  v.transform((time) => new Date(time).toISOString()),
);

const LabelledHeadlineSchema = v.object({
  source: v.string(),
  title: TitleSchema,
  publishedAt: TimeSchema,
  event: v.string(),
  storyline: v.string(),
  window: v.optional(v.string(), ''),
  team: v.optional(v.string()),
});
export type LabelledHeadline = v.InferOutput<typeof LabelledHeadlineSchema>;

const LabelledPairSchema = v.object({
  a: TitleSchema,
  b: TitleSchema,
  same: v.boolean(),
  team: v.optional(v.string()),
});
export type LabelledPair = v.InferOutput<typeof LabelledPairSchema>;

const PeopleSchema = v.record(v.string(), v.array(v.string()));
export type PeopleByWindow = v.InferOutput<typeof PeopleSchema>;

function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string,
  location: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error([location, v.getDotPath(issue), issue.message].filter(Boolean).join(': '));
}

async function readLines<Schema extends v.GenericSchema>(
  schema: Schema,
  file: string,
): Promise<v.InferOutput<Schema>[]> {
  const lines = (await readText(file, MAX_FILE_MEGABYTES)).split('\n');
  return lines.flatMap((line, index) =>
    line.trim() ? [parseJson(schema, line, `${file}, line ${index + 1}`)] : [],
  );
}

export function readLabelledHeadlines(file: string): Promise<LabelledHeadline[]> {
  return readLines(LabelledHeadlineSchema, file);
}

export function readLabelledPairs(file: string): Promise<LabelledPair[]> {
  return readLines(LabelledPairSchema, file);
}

export async function readPeople(file: string): Promise<PeopleByWindow> {
  return parseJson(PeopleSchema, await readText(file, MAX_FILE_MEGABYTES), file);
}
