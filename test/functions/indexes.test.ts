import { expect, test } from 'vitest';

import { queries as appQueries } from '@/stores/queries';
import * as bookQueries from '@functions/books/queries';
import { LOOKUPS } from '@functions/store/lookups';
import { expiringAt } from '@functions/store/records';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

// The emulator answers any query. Firestore itself refuses one that no index serves.

// No argument changes the shape of a query.
const shapesOf = (queries) =>
  Object.entries(queries).flatMap(([name, make]) =>
    [make('x', 'x', 'x')].flat().map((shape) => ({ name, ...shape })),
  );

const SHAPES = [
  ...shapesOf(appQueries),
  ...shapesOf(bookQueries),
  ...Object.entries(LOOKUPS).map(([name, { scope, from, field, is }]) => ({
    name,
    from,
    where: [[field, is]],
    queryScope: scope === 'everyFamily' ? 'COLLECTION_GROUP' : 'COLLECTION',
  })),
];

const isRange = ([, operator]) => /^[<>]/.test(operator);

/** Equalities alone are served by merging single-field indexes. With a range or an order they are not. */
function compositeFor({ from, where = [], orderBy, queryScope = 'COLLECTION' }) {
  const fields = new Set([
    ...where.filter((filter) => !isRange(filter)).map(([field]) => field),
    ...(orderBy ? [orderBy[0]] : []),
    ...where.filter(isRange).map(([field]) => field),
  ]);
  if (fields.size < 2 || !(orderBy || where.some(isRange))) return null;

  const orderOf = (field) => (orderBy?.join() === `${field},desc` ? 'DESCENDING' : 'ASCENDING');
  return {
    collectionGroup: from,
    queryScope,
    fields: [...fields].map((fieldPath) => ({ fieldPath, order: orderOf(fieldPath) })),
  };
}

/** A field is indexed within its own collection, unless an override says otherwise. */
function unindexedFields({ from, where = [], orderBy, queryScope = 'COLLECTION' }) {
  return [...where, ...(orderBy ? [orderBy] : [])].filter(([field]) => {
    const override = fieldOverrides.find((one) => one.collectionGroup === from && one.fieldPath === field);
    return !(override?.indexes ?? [{ queryScope: 'COLLECTION' }]).some(
      (index) => index.queryScope === queryScope,
    );
  });
}

test.each(SHAPES)('$name on $from has its index', (shape) => {
  const composite = compositeFor(shape);

  if (composite) expect(indexes).toContainEqual(composite);
  else expect(unindexedFields(shape)).toEqual([]);
});

test('every composite index serves a query', () => {
  for (const index of indexes) expect(SHAPES.map(compositeFor)).toContainEqual(index);
});

test.each(['codes', 'transfers', 'usage'])('%s are removed once they expire', (collection) => {
  const policy = fieldOverrides.find(({ collectionGroup, ttl }) => ttl && collectionGroup === collection);

  expect(expiringAt(1000)[policy.fieldPath].toMillis()).toBe(1000);
});
