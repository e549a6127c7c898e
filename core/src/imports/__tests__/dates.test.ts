import { listDateOrders, parseDateCell } from '../csv/dates';

describe('parseDateCell', () => {
  it.each([
    '2026-03-09',
    '2026/3/9',
    '20260309',
    '2026-03-09T21:10:00Z',
    '2026-03-09 9:10 PM',
    '9-MAR-26',
    '9th March 2026',
    'Monday, March 9, 2026',
    'Mar 9, 2026 at 9:10',
    '46090',
  ])('reads %p without an order', (cell) => {
    expect(parseDateCell(cell, null)).toBe('2026-03-09');
  });

  it.each([
    ['dayFirst', '2012-11-10'],
    ['monthFirst', '2012-10-11'],
    ['yearFirst', '2010-11-12'],
    [null, null],
  ])('reads 10.11.12 in the order %p as %p', (order, expectedDate) => {
    expect(parseDateCell('10.11.12', order)).toBe(expectedDate);
  });

  it.each(['2026-02-30', '31/04/2026', '9 March', '0026-03-09', '30/12/1899', 'Total', ''])(
    'rejects %p',
    (cell) => {
      expect(parseDateCell(cell, 'dayFirst')).toBeNull();
    },
  );
});

describe('listDateOrders', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], ['dayFirst']],
    [['3/4/26', '3/14/26'], ['monthFirst']],
    [
      ['03/04/2026', '04/04/2026', 'Total'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['13/04/2026', '04/14/2026'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['26-03-09', '26-03-14'],
      ['dayFirst', 'yearFirst'],
    ],
  ])('for %j allows %j', (cells, expectedOrders) => {
    expect(listDateOrders(cells).orders).toEqual(expectedOrders);
  });

  it.each([[['2026-03-04']], [['04/04/2026']]])('has nothing to ask about %j', (cells) => {
    expect(listDateOrders(cells).exampleCell).toBeUndefined();
  });

  it('gives an example that the orders read differently', () => {
    expect(listDateOrders(['04/04/2026', '05/04/2026']).exampleCell).toBe('05/04/2026');
  });
});
