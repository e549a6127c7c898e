import { listMeditationSessions, summarizeMeditationSessions } from '../history';

it('lists the live sessions, newest first', () => {
  const sessions = [
    { id: 'older', startedAt: 1, completed: true, deletedAt: null },
    { id: 'unfinished', startedAt: 2, completed: false, deletedAt: null },
    { id: 'deleted', startedAt: 3, completed: true, deletedAt: 5 },
    { id: 'newer', startedAt: 4, completed: true, deletedAt: null },
  ];

  expect(listMeditationSessions(sessions).map(({ id }) => id)).toEqual([
    'newer',
    'unfinished',
    'older',
  ]);
});

it('counts the sessions, listened minutes and distinct days within the range', () => {
  const sessions = [
    { date: '2026-02-28', durationSec: 600 },
    { date: '2026-03-01', durationSec: 120, listenedSec: null },
    { date: '2026-03-01', durationSec: 1200, listenedSec: 300 },
  ];

  const summary = summarizeMeditationSessions(sessions, {
    startDate: '2026-03-01',
    endDate: '2026-03-30',
  });

  expect(summary).toEqual({ sessionCount: 2, minuteCount: 7, dayCount: 1 });
});
