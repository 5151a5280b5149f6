import { DOCUMENT_ID, type Query } from './findQueries';

interface Mode {
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  fields: ({ fieldPath: string } & Mode)[];
}

export interface IndexFile {
  indexes: CompositeIndex[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: Mode[] }[];
}

type Column = [field: string, mode: string];

const MODE_OF_FILTER: Record<string, string> = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

const modeOf = ({ order, arrayConfig }: Mode) => order ?? arrayConfig;

/** The columns that a query holds fixed, in any order, and those that it then scans, in order. */
function columnsOf({ clauses }: Query): { fixed: Column[]; scanned: Column[] } {
  const filters = clauses.filter((clause) => clause.kind === 'where');
  const orders = clauses.filter((clause) => clause.kind === 'orderBy');
  const directions = new Map(orders.map(({ field, direction }) => [field, direction]));

  // Firestore also orders by each field that has a range, in the last direction given.
  for (const { field, operator } of filters) {
    if (operator in MODE_OF_FILTER || directions.has(field)) continue;
    directions.set(field, orders.at(-1)?.direction ?? 'asc');
  }
  // Every index ends with the document id, in the direction of its last field.
  if (directions.get(DOCUMENT_ID) === ([...directions.values()].at(-2) ?? 'asc')) {
    directions.delete(DOCUMENT_ID);
  }
  // The SDK runs `limitToLast` as the reverse query.
  const ascending = clauses.some(({ kind }) => kind === 'limitToLast') ? 'desc' : 'asc';
  return {
    fixed: filters
      .filter(({ operator }) => operator in MODE_OF_FILTER)
      .map(({ field, operator }) => [field, MODE_OF_FILTER[operator]]),
    scanned: [...directions].map(([field, direction]) => [
      field,
      direction === ascending ? 'ASCENDING' : 'DESCENDING',
    ]),
  };
}

export function compositeServes(index: CompositeIndex, query: Query): boolean {
  const { fixed, scanned } = columnsOf(query);
  const columns = index.fields.map((field) => [field.fieldPath, modeOf(field)]);
  return (
    index.collectionGroup === query.collection &&
    String(columns.slice(0, fixed.length).sort()) === String(fixed.sort()) &&
    String(columns.slice(fixed.length)) === String(scanned)
  );
}

function hasSingleFieldIndex(file: IndexFile, { collection }: Query, [field, mode]: Column) {
  return (
    field !== DOCUMENT_ID &&
    file.fieldOverrides
      .filter(({ collectionGroup }) => collection === null || collectionGroup === collection)
      // A map's exemption holds for the fields inside it.
      .filter(({ fieldPath }) => `${field}.`.startsWith(`${fieldPath}.`))
      .every(({ indexes }) => indexes.some((index) => modeOf(index) === mode))
  );
}

export function isCovered(file: IndexFile, query: Query): boolean {
  const { fixed, scanned } = columnsOf(query);
  const columns = [...fixed, ...scanned];
  // Firestore merges single-field indexes for any number of equalities.
  return scanned.length === 0 || columns.length === 1
    ? columns.every((column) => hasSingleFieldIndex(file, query, column))
    : file.indexes.some((index) => compositeServes(index, query));
}
