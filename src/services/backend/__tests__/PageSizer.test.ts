import { PageSizer } from '../PageSizer';

function recordFullPage(sizer, { rowLength, durationMs }) {
  sizer.recordPage(Array(sizer.rowCount).fill('a'.repeat(rowLength)), durationMs);
}

it('grows a page that arrived quickly', () => {
  const sizer = new PageSizer(400);

  recordFullPage(sizer, { rowLength: 400, durationMs: 100 });

  expect(sizer.rowCount).toBeGreaterThanOrEqual(400);
});

it('shrinks a page that arrived slowly', () => {
  const sizer = new PageSizer(400);

  recordFullPage(sizer, { rowLength: 400, durationMs: 12_000 });

  expect(sizer.rowCount).toBeLessThan(50);
});

it('asks for fewer rows once they prove to be long', () => {
  const sizer = new PageSizer(400);

  recordFullPage(sizer, { rowLength: 20_000, durationMs: 100 });

  expect(sizer.rowCount).toBeLessThan(40);
});

it('ends at one row with a long timeout after repeated timeouts', () => {
  const sizer = new PageSizer(400);

  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) sizer.recordTimeout();

  expect([sizer.rowCount, sizer.timeoutMs]).toEqual([1, 120_000]);
});
