import { parse } from 'csv-parse/sync';
import { wordsOf } from '@domain/text';

const DELIMITERS = [',', ';', '\t', '|'];

/** Column headings in lower case without spaces or punctuation, the surest first. */
const HEADINGS = {
  full: ['fullname', 'playername', 'displayname', 'name', 'player', 'players', 'athlete'],
  first: ['firstname', 'first', 'givenname', 'forename'],
  last: ['lastname', 'last', 'surname', 'familyname'],
  suffix: ['suffix'],
};

/** Two words or more, in the letters that headlines and topic ids use. */
const NAME = /^(?=\p{L}.*[ ,]\p{L})[\p{Script=Latin}\p{M}.,'"() -]+$/u;

export interface Roster {
  names: string[];
  /** The rows under the heading that hold no player, such as "Practice squad" or a total. */
  skipped: { line: number; text: string }[];
}

interface Row {
  line: number;
  cells: string[];
}

/** Finds the players' names in a spreadsheet saved as text. */
export function readRoster(text: string): Roster {
  for (const delimiter of DELIMITERS) {
    const rows = rowsOf(text, delimiter);
    const start = rows.findIndex(({ cells }) => nameColumns(cells).length > 0);
    const heading = rows[start];
    if (heading) return playersIn(rows.slice(start + 1), heading.cells);
  }
  throw new Error('No column is headed "Name" or "Player", nor "First name" and "Last name".');
}

function rowsOf(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record(record: string[], { lines }) {
      const cells = record.map(asTyped);
      if (cells.some(Boolean)) rows.push({ line: lines, cells });
      return null;
    },
  });
  return rows;
}

/** Undoes what word processors and web pages do to spaces and punctuation. */
function asTyped(cell: string): string {
  return cell
    .normalize()
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The columns that together hold a name, if this row is the heading. */
function nameColumns(cells: string[]): number[] {
  const headings = cells.map((cell) => wordsOf(cell).join(''));
  const columnOf = (names: string[]): number[] =>
    names.flatMap((name) => (headings.includes(name) ? headings.indexOf(name) : [])).slice(0, 1);
  const parts = [...columnOf(HEADINGS.first), ...columnOf(HEADINGS.last)];
  return parts.length === 2 ? [...parts, ...columnOf(HEADINGS.suffix)] : columnOf(HEADINGS.full);
}

function playersIn(rows: Row[], heading: string[]): Roster {
  const columns = nameColumns(heading);
  const hasDetails = (cells: string[]): boolean =>
    cells.some((cell, column) => cell && !columns.includes(column));
  const playersHaveDetails = rows.filter(({ cells }) => hasDetails(cells)).length > rows.length / 2;

  const roster: Roster = { names: [], skipped: [] };
  for (const { line, cells } of rows) {
    if (nameColumns(cells).length > 0) continue;
    const name = columns.flatMap((column) => cells[column] || []).join(' ');
    const isCaption = playersHaveDetails && !hasDetails(cells);
    if (!name || isCaption || /^(grand )?total\b/i.test(name)) {
      roster.skipped.push({ line, text: cells.filter(Boolean).join(', ') });
    } else if (NAME.test(name)) {
      roster.names.push(name);
    } else {
      throw new Error(`Line ${line}: ${JSON.stringify(name)} is not a first name and a surname.`);
    }
  }
  if (roster.names.length === 0) throw new Error('The roster has no players.');
  return roster;
}
