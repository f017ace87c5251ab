export function expectError(response, status, code, field?) {
  const { error } = response.body ?? {};
  expect([response.status, error?.code, error?.field]).toEqual([
    status,
    code,
    field,
  ]);
}

/** Sends `count` requests at once, and returns the number of replies with each status. */
export async function countStatuses(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses)
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
