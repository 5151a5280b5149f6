import { parse } from 'csv-parse/sync';
import { wordsOf } from '@domain/text';
import { isCaption, parsePlayerName } from './playerName';

const DELIMITERS = [',', ';', '\t', '|'];

/** Column headers in lower case without spaces or punctuation, in order of preference. */
const HEADERS = {
  full: ['displayname', 'fullname', 'playername', 'name', 'player', 'players', 'athlete'],
  first: ['firstname', 'first', 'givenname', 'forename'],
  last: ['lastname', 'last', 'surname', 'familyname'],
  suffix: ['suffix'],
};

export interface Roster {
  names: string[];
  /** The rows under the header that hold no player, such as "Practice squad" or a total. */
  skipped: { line: number; text: string }[];
}

interface Row {
  line: number;
  cells: string[];
}

/** Extracts the player names from the CSV `text` of a roster. */
export function readRoster(text: string): Roster {
  if (!text.trim()) throw new Error('The roster is empty.');
  if (text.includes('\0')) throw new Error('The roster is not text: save it as "CSV UTF-8".');
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text, delimiter);
    const headerIndex = rows.findIndex(({ cells }) => findNameColumns(cells).length > 0);
    const header = rows[headerIndex];
    if (header) return extractPlayers(rows.slice(headerIndex + 1), header.cells);
  }
  throw new Error('No column is headed "Name" or "Player", nor "First name" and "Last name".');
}

function parseRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record(record: string[], { lines }) {
      const cells = record.map(normaliseCell);
      if (cells.some(Boolean)) rows.push({ line: lines, cells });
      return null;
    },
  });
  return rows;
}

/** Replaces typographic spaces and punctuation with their ASCII forms. */
function normaliseCell(cell: string): string {
  return cell
    .normalize()
    .replace(/[‘’`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\p{Zs}+/gu, ' ')
    .trim();
}

/** Returns the indexes of the columns that form a name, or [] if `cells` is not a header row. */
function findNameColumns(cells: string[]): number[] {
  // A cell such as "#;Name" means that the row was split on the wrong delimiter.
  const headers = cells.map((cell) =>
    DELIMITERS.some((delimiter) => cell.includes(delimiter)) ? '' : wordsOf(cell).join(''),
  );
  const findColumn = (names: string[]): number[] =>
    names.flatMap((name) => (headers.includes(name) ? headers.indexOf(name) : [])).slice(0, 1);
  // Where both exist, the first-name column holds the legal name, which headlines don't use.
  const fullNameColumn = findColumn(HEADERS.full);
  if (fullNameColumn.length > 0) return fullNameColumn;
  const partColumns = [...findColumn(HEADERS.first), ...findColumn(HEADERS.last)];
  return partColumns.length === 2 ? [...partColumns, ...findColumn(HEADERS.suffix)] : [];
}

function extractPlayers(rows: Row[], header: string[]): Roster {
  const columns = findNameColumns(header);
  const hasDetails = (cells: string[]): boolean =>
    cells.some((cell, column) => cell && !columns.includes(column));
  const playersHaveDetails = rows.filter(({ cells }) => hasDetails(cells)).length > rows.length / 2;

  const roster: Roster = { names: [], skipped: [] };
  for (const { line, cells } of rows) {
    if (findNameColumns(cells).length > 0) continue;
    const name = columns.flatMap((column) => cells[column] || []).join(' ');
    if (!name || isCaption(name) || (playersHaveDetails && !hasDetails(cells))) {
      roster.skipped.push({ line, text: cells.filter(Boolean).join(', ') });
    } else {
      roster.names.push(parsePlayerName(name, line));
    }
  }
  if (roster.names.length === 0) throw new Error('The roster has no players.');
  return roster;
}
