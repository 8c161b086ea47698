import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import * as definitions from '../../src/services/queries/definitions';

// The emulator does not enforce composite indexes, so the constraints are inspected instead.
jest.mock('firebase/firestore', () => ({
  where: fieldPath => ({filterField: fieldPath}),
  orderBy: (fieldPath, direction) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }),
  limit: () => ({}),
  Timestamp: {fromMillis: Number},
}));

/** The order of an index's equality fields does not matter. */
function formatIndex(collectionPath, filterFields, {fieldPath, order}) {
  return `${collectionPath}: ${filterFields.sort().join(', ')}; ${fieldPath} ${order}`;
}

function getRequiredIndex({collectionPath, constraints = []}) {
  const sortField = constraints.find(constraint => constraint.order);
  const filterFields = constraints
    .map(({filterField}) => filterField)
    .filter(field => field && field !== sortField?.fieldPath);
  return sortField && filterFields.length > 0
    ? formatIndex(collectionPath, filterFields, sortField)
    : [];
}

const declaredIndexes = indexes.map(({collectionGroup, fields}) =>
  formatIndex(
    collectionGroup,
    fields.slice(0, -1).map(field => field.fieldPath),
    fields.at(-1),
  ),
);

const requiredIndexes = Object.entries(definitions)
  .filter(([name]) => /^get\w+Query$/.test(name))
  .flatMap(([, getQuery]) => [getQuery('id'), getQuery('id', 'filterId')])
  .flatMap(getRequiredIndex);

it.each([...new Set(requiredIndexes)])('declares the index %s', requiredIndex => {
  expect(declaredIndexes).toContain(requiredIndex);
});

it.each([
  ['sendDueReminders', 'requests: status; slotStart ASCENDING'],
  ['getBillsCsv', 'bills: userId; issuedAt DESCENDING'],
])('declares the index of the %s query', (_functionName, requiredIndex) => {
  expect(declaredIndexes).toContain(requiredIndex);
});

it.each(['signInCodes', 'rateLimits'])('declares a TTL policy on %s.expiresAt', collectionGroup => {
  expect(fieldOverrides).toContainEqual(
    expect.objectContaining({collectionGroup, fieldPath: 'expiresAt', ttl: true}),
  );
});
