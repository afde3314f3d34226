import { expect, test } from 'vitest';
import configuration from '../../firestore.indexes.json';
import { isQueryIndexed, listShippedQueries, parseQueries } from './firestoreQueries';

// The emulator runs any query without an index, so only this test stands between a new query and production.

const queries = listShippedQueries();

test.each(queries)('$path: $collection by $equalities and $ordering has its index', query => {
  expect(isQueryIndexed(query, configuration)).toBe(true);
});

test.each(configuration.indexes)('an index on $collectionGroup is used by a query', index => {
  const onlyThisIndex = {
    indexes: [index],
    fieldOverrides: [{ collectionGroup: index.collectionGroup, fieldPath: '*' }],
  };
  const candidates = queries.filter(({ collection }) => collection === index.collectionGroup);
  expect(candidates.some(query => isQueryIndexed(query, onlyThisIndex))).toBe(true);
});

test.each([
  "db.trips.where('driverId', '==', id).orderBy('fare')",
  "query(collection(firestore, 'trips'), where('driverId', '==', id), orderBy('createdAt'))",
  "db.presence.where('updatedAt', '<', time)",
])('a missing index is detected for %s', source => {
  expect(isQueryIndexed(parseQueries(source)[0], configuration)).toBe(false);
});
