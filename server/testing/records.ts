export function createRecord(id, fields = {}) {
  return {
    type: 'list',
    id,
    updatedAt: '2026-01-01T00:00:00.000Z',
    deleted: false,
    data: { name: id },
    ...fields,
  };
}

export function createRecords(count, fields = {}, idPrefix = 'record') {
  return Array.from({ length: count }, (_, index) =>
    createRecord(`${idPrefix}-${index}`, fields),
  );
}
