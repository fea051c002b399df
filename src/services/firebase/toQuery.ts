import type * as Sdk from 'firebase/firestore/lite';

import type { Source } from '../backend';

/** The full SDK and the lite one each have their own of these. */
type Builders = Pick<
  typeof Sdk,
  'collection' | 'documentId' | 'limit' | 'orderBy' | 'query' | 'startAfter' | 'where'
>;

export function toQuery(
  sdk: Builders,
  firestore: Sdk.Firestore,
  source: Source,
  after?: Record<string, unknown>,
) {
  const constraints: Sdk.QueryConstraint[] = (source.where ?? []).map((filter) => sdk.where(...filter));
  const [field, direction] = source.orderBy ?? [];
  if (field) constraints.push(sdk.orderBy(field, direction));
  // Rows written in one transaction share their time, so a page also ends on an id.
  if (after)
    constraints.push(
      sdk.orderBy(sdk.documentId(), direction),
      sdk.startAfter(...(field ? [after[field]] : []), after.id),
    );
  if (source.limit) constraints.push(sdk.limit(source.limit));
  return sdk.query(sdk.collection(firestore, source.path), ...constraints);
}
