import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@midpath/core';
import { buildSampleAccountRows } from '@dev/sampleData/sampleAccount';

/** Creates an account on `server` from `SampleAccountOptions`. Returns its `SeedContext`. */
export async function seedAccount(
  server,
  options = {},
  { now = Date.now(), timeZone = 'UTC' } = {},
) {
  const context = {
    uid: randomUUID(),
    now,
    timeZone,
    today: getLocalDate(new Date(now), timeZone),
  };
  await server.seedRows(buildSampleAccountRows(context, options), { isHistory: true });
  return context;
}
