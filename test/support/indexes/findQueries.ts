import ts from 'typescript';
import type { SourceFile } from '../shippedSource';

export const DOCUMENT_ID = '__name__';

type Clause =
  | { kind: 'where'; field: string; operator: string }
  | { kind: 'orderBy'; field: string; direction: string }
  | { kind: 'limitToLast' };

export interface Query {
  place: string;
  /** Null where the code chooses it at run time. */
  collection: string | null;
  clauses: Clause[];
}

// Collection groups are here so that the first such query fails until this file can read it.
const SHAPES_AN_INDEX = ['where', 'orderBy', 'limitToLast', 'collectionGroup'];
const OPENS_A_COLLECTION = ['collection', 'collectionOf'];

function nameOf({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

function placeOf(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function callsIn(node: ts.Node, calls: ts.CallExpression[] = []): ts.CallExpression[] {
  if (ts.isCallExpression(node)) calls.push(node);
  node.forEachChild((child) => void callsIn(child, calls));
  return calls;
}

/** The calls of `query(collection(…), where(…))`, or of `db.collection(…).where(…)`, in order. */
function stepsOf(call: ts.CallExpression): ts.CallExpression[] {
  if (nameOf(call) === 'query') return call.arguments.filter(ts.isCallExpression);
  const before = ts.isPropertyAccessExpression(call.expression) && call.expression.expression;
  return before && ts.isCallExpression(before) ? [...stepsOf(before), call] : [call];
}

function literal(node: ts.Node): string {
  if (ts.isStringLiteralLike(node)) return node.text;
  if (ts.isCallExpression(node) && nameOf(node) === 'documentId') return DOCUMENT_ID;
  throw new Error(`${placeOf(node)}: ${node.getText()} must be a literal.`);
}

function clausesOf(call: ts.CallExpression): Clause[] {
  const kind = nameOf(call);
  const [field, how] = call.arguments;
  if (kind === 'where') return [{ kind, field: literal(field), operator: literal(how) }];
  if (kind === 'orderBy') {
    return [{ kind, field: literal(field), direction: how ? literal(how) : 'asc' }];
  }
  return kind === 'limitToLast' ? [{ kind }] : [];
}

/** Each filtered or ordered query in a file. Throws at a clause that belongs to none of them. */
export function findQueries({ path, text }: SourceFile): Query[] {
  const queries: Query[] = [];
  const attributed = new Set<ts.Node>();
  for (const call of callsIn(ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true))) {
    if (attributed.has(call)) continue;
    const steps = stepsOf(call);
    const start = steps.findLastIndex((step) => OPENS_A_COLLECTION.includes(nameOf(step)));
    if (start >= 0) {
      const name = steps[start].arguments.at(-1);
      const collection = name && ts.isStringLiteralLike(name) ? name.text : null;
      for (const step of steps.slice(start)) attributed.add(step);
      const clauses = steps.slice(start).flatMap(clausesOf);
      if (clauses.length > 0) queries.push({ place: placeOf(call), collection, clauses });
    } else if (SHAPES_AN_INDEX.includes(nameOf(call))) {
      throw new Error(
        `${placeOf(call)}: write ${nameOf(call)} in one expression with its collection.`,
      );
    }
  }
  return queries;
}
