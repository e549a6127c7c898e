import { FakeServer } from '@dev/fakes/FakeServer';
import { buildRecentCardRows } from './cardRows';
import { launchApp } from './launchApp';
import { buildUserRow } from './therapyWeek';

export const SATURDAY = '2020-03-14';

/** Launches the app at 18:00 on `SATURDAY`, with cards for the `days` that end then. */
export function launchOnSaturday({
  days = [],
  userFields,
  buildOtherRows = () => [],
  ...accountOptions
} = {}) {
  const now = `${SATURDAY}T18:00Z`;
  return launchApp({
    server: new FakeServer(() => Date.parse(now)),
    configure({ clock }) {
      clock.setNow(now);
      clock.getTimeZone = () => 'UTC';
    },
    account: {
      ...accountOptions,
      buildExtraRows: (context) => [
        ...buildRecentCardRows(context, days),
        buildUserRow(context, userFields),
        ...buildOtherRows(context),
      ],
    },
  });
}
