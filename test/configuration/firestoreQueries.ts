import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';

const CONSTRAINT_NAMES = ['where', 'orderBy'];

function getCalleeName(call) {
  return call.expression.name?.text ?? call.expression.text;
}

function listCalls(node) {
  const calls = ts.isCallExpression(node) ? [node] : [];
  ts.forEachChild(node, child => void calls.push(...listCalls(child)));
  return calls;
}

/** Returns the `query(…)` call or the `db.name` expression from which the constraint's query starts. */
function findQueryRoot(constraint) {
  if (ts.isIdentifier(constraint.expression)) return constraint.parent;
  let node = constraint;
  while (ts.isCallExpression(node)) node = node.expression.expression;
  return node;
}

function readCollectionName(root) {
  const match = root.getText().match(/\bdb\.(\w+)$|^query\(\s*collection\(\w+, '(\w+)'\)/);
  if (!match)
    throw new Error(`Cannot tell the collection of "${root.getText()}". Write the query as one expression.`);
  return match[1] ?? match[2];
}

/** Extracts every Firestore query, in either SDK's syntax, from TypeScript source text. */
export function parseQueries(sourceText, path = 'source.ts') {
  const source = ts.createSourceFile(path, sourceText, ts.ScriptTarget.Latest, true);
  const queriesByRoot = new Map();
  const constraints = listCalls(source).filter(call => CONSTRAINT_NAMES.includes(getCalleeName(call)));
  for (const call of constraints.sort((a, b) => a.end - b.end)) {
    // Every index ends with the document id.
    if (call.arguments[0].getText().endsWith('documentId()')) continue;
    const root = findQueryRoot(call);
    if (!queriesByRoot.has(root))
      queriesByRoot.set(root, { collection: readCollectionName(root), equalities: [], ordering: new Map() });
    const query = queriesByRoot.get(root);
    const [field, operator = 'asc'] = call.arguments.map(argument => argument.text);
    if (operator.startsWith('array-contains')) query.equalities.push(`${field} CONTAINS`);
    else if (operator === '==' || operator === 'in') query.equalities.push(`${field} ASCENDING`);
    else query.ordering.set(field, `${field} ${operator === 'desc' ? 'DESCENDING' : 'ASCENDING'}`);
  }
  return [...queriesByRoot.values()].map(query => ({ ...query, ordering: [...query.ordering.values()] }));
}

export function listShippedQueries() {
  return ['src', 'functions/src', 'operator']
    .flatMap(directory => readdirSync(directory, { recursive: true }).map(path => `${directory}/${path}`))
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => parseQueries(readFileSync(path, 'utf8'), path).map(query => ({ path, ...query })));
}

export function isQueryIndexed({ collection, equalities, ordering }, { indexes, fieldOverrides }) {
  const hasCompositeIndex = indexes.some(index => {
    const fields = index.fields.map(
      ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
    );
    const normalized = [...fields.slice(0, equalities.length).sort(), ...fields.slice(equalities.length)];
    return (
      index.collectionGroup === collection &&
      normalized.join() === [...equalities.toSorted(), ...ordering].join()
    );
  });
  // Single-field indexes serve any set of equalities, or one ordered field alone.
  const suitsSingleFieldIndexes = ordering.length === 0 || (ordering.length === 1 && equalities.length === 0);
  const usedFields = ['*', ...[...equalities, ...ordering].map(entry => entry.split(' ')[0])];
  const usesExemptField = fieldOverrides.some(
    override => override.collectionGroup === collection && usedFields.includes(override.fieldPath),
  );
  return hasCompositeIndex || (suitsSingleFieldIndexes && !usesExemptField);
}
