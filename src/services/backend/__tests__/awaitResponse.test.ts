import { awaitResponse } from '../awaitResponse';

it.each([
  [{ code: 'permission-denied' }, 'refused'],
  [{ code: 'unknown' }, 'unreachable'],
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/permission-denied', details: { reason: 'wrongCode' } }, 'wrongCode'],
])('converts the SDK error %j to the reason %s', async (error, expectedReason) => {
  await expect(awaitResponse(Promise.reject(error))).rejects.toMatchObject({
    reason: expectedReason,
  });
});

it('times out a request that never settles', async () => {
  await expect(awaitResponse(new Promise(() => undefined), 1)).rejects.toMatchObject({
    reason: 'timeout',
  });
});
