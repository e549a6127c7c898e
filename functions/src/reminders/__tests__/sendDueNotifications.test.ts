import { buildNotificationPlan, DAY_MS, getRowPath, HOUR_MS, MINUTE_MS } from '@midpath/core';
import { logger } from 'firebase-functions/logger';
import { AFFIRMATIONS } from '@content/affirmations';
import { FakePushSender } from '@dev/reminders/FakePushSender';
import { buildAffirmationScheduleRow, buildReminderRow } from '@dev/reminders/sampleRows';
import { buildSeedRow } from '@dev/sampleData/seedRow';
import { buildCardRows } from '@tests/support/cardRows';
import { createIsolatedContext } from '@tests/support/serverContext';
import {
  getPushDevices,
  MAX_PUSH_DEVICE_COUNT,
  registerPushDevice,
  unregisterPushDevice,
} from '../pushDevices';
import { MAX_ROW_COUNT, readSettings } from '../readSettings';
import { sendDueNotifications } from '../sendDueNotifications';

const UID = 'user';
const TOKEN = 'device-token';
const TIME_ZONE = 'America/New_York';
const DUE_AT = Date.parse('2026-03-07T20:00-05:00');
const SEED_CONTEXT = { uid: UID, now: DUE_AT - DAY_MS };

let context;
let pushSender;

function writeRow({ collection, row }) {
  return context.database.doc(getRowPath(UID, collection, row.id)).set(row);
}

function registerDevice(overrides = {}, uid = UID) {
  const registration = {
    service: 'apns',
    token: TOKEN,
    timeZone: TIME_ZONE,
    horizonAt: DUE_AT - 1,
    repeatingReminderIds: [],
  };
  return registerPushDevice(context, uid, { ...registration, ...overrides });
}

function runJob(now) {
  return sendDueNotifications({ ...context, getNow: () => now }, pushSender);
}

function listSentIds() {
  return pushSender.sentNotifications.map(({ id }) => id);
}

async function listDevices() {
  return (await getPushDevices(context.database).get()).docs.map((document) => document.data());
}

beforeEach(async () => {
  context = createIsolatedContext();
  pushSender = new FakePushSender();
  await writeRow(buildReminderRow(SEED_CONTEXT, 'evening'));
  await registerDevice();
});

it('sends a due reminder once, even when runs overlap', async () => {
  await Promise.all([runJob(DUE_AT), runJob(DUE_AT)]);
  await runJob(DUE_AT + MINUTE_MS);

  expect(listSentIds()).toEqual(['evening_2026-03-07']);
});

it('sets the next due time in local time across a daylight-saving change', async () => {
  await runJob(DUE_AT);

  expect(await listDevices()).toMatchObject([{ nextDueAt: Date.parse('2026-03-08T20:00-04:00') }]);
});

it.each([
  ['the phone has scheduled it', () => registerDevice({ horizonAt: DUE_AT })],
  ['the phone repeats it', () => registerDevice({ repeatingReminderIds: ['evening'] })],
  ['the phone has moved to another zone', () => registerDevice({ timeZone: 'Europe/London' })],
  ['the token is unregistered', () => unregisterPushDevice(context.database, TOKEN)],
  ['another account has registered the token', () => registerDevice({}, 'other-user')],
  ['it is disabled', () => writeRow(buildReminderRow(SEED_CONTEXT, 'evening', { enabled: false }))],
  ['the account is deleted', () => context.database.doc(`accountDeletions/${UID}`).set({})],
])('does not send a reminder when %s', async (_description, changeState) => {
  await changeState();

  await runJob(DUE_AT);

  expect(listSentIds()).toEqual([]);
});

it('continues the affirmations from where the phone’s plan ends', async () => {
  const schedule = buildAffirmationScheduleRow(SEED_CONTEXT);
  await writeRow(schedule);
  const plan = buildNotificationPlan(
    {
      uid: UID,
      timeZone: TIME_ZONE,
      reminders: [],
      affirmationSchedule: schedule.row,
      affirmations: AFFIRMATIONS,
    },
    DUE_AT,
  );
  await registerDevice({ horizonAt: plan.horizonAt, repeatingReminderIds: ['evening'] });

  await runJob(plan.horizonAt + 1);

  expect(plan.scheduledReminders.at(-1).id).toBe('affirmation_2026-03-29_1');
  expect(listSentIds()).toEqual(['affirmation_2026-03-29_2']);
});

it('skips a reminder that is hours late', async () => {
  await runJob(DUE_AT + 5 * HOUR_MS);

  expect(listSentIds()).toEqual([]);
});

it('drops a token that the push service reports as expired', async () => {
  pushSender.expiredTokens.add(TOKEN);

  await runJob(DUE_AT);

  expect(await listDevices()).toEqual([]);
});

it('retries only the device whose send failed', async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  await registerDevice({ token: 'other-token' });
  pushSender.failingTokens.add(TOKEN);
  await runJob(DUE_AT);
  pushSender.failingTokens.clear();

  await runJob(DUE_AT + 5 * MINUTE_MS);

  expect(pushSender.sentNotifications.map(({ token }) => token)).toEqual(['other-token', TOKEN]);
});

it('drops the oldest device of an account that registers too many', async () => {
  for (let index = 0; index < MAX_PUSH_DEVICE_COUNT; index += 1)
    await registerDevice({ token: `token-${index}` });

  const tokens = (await listDevices()).map(({ token }) => token);

  expect(tokens).toHaveLength(MAX_PUSH_DEVICE_COUNT);
  expect(tokens).not.toContain(TOKEN);
});

describe('a diary reminder', () => {
  async function writeCard(answers) {
    const target = buildSeedRow(SEED_CONTEXT, 'targets', 'urge', { active: true });
    await Promise.all(
      [target, ...buildCardRows(SEED_CONTEXT, '2026-03-07', answers)].map(writeRow),
    );
  }

  it.each([
    ['saved', { isFinished: true }],
    ['fully rated', { mood: 3, targets: { urge: { rating: 0 } } }],
  ])('is skipped only on the day whose card is %s', async (_description, answers) => {
    await writeCard(answers);

    await runJob(DUE_AT);
    await runJob(Date.parse('2026-03-08T20:00-04:00'));

    expect(listSentIds()).toEqual(['evening_2026-03-08']);
  });

  it('is sent after a single rating', async () => {
    await writeCard({ mood: 3 });

    await runJob(DUE_AT);

    expect(listSentIds()).toEqual(['evening_2026-03-07']);
  });
});

describe('homework and agenda reminders', () => {
  async function runEveningBefore({ registration, completedDate = null }) {
    const user = { therapyDay: 0, agendaReminderTime: '20:00', homeworkReminderTime: '20:00' };
    const homework = { dueDate: '2026-03-08', completedDate };
    await writeRow(buildSeedRow(SEED_CONTEXT, 'users', UID, user));
    await writeRow(buildSeedRow(SEED_CONTEXT, 'homeworkItems', 'homework', homework));
    await registerDevice({ repeatingReminderIds: ['evening'], ...registration });
    await runJob(DUE_AT);
  }

  it('go to a phone that handles them', async () => {
    await runEveningBefore({ registration: { handlesPreparationReminders: true } });

    expect(listSentIds()).toEqual(['homework_2026-03-07', 'agenda_2026-03-07']);
  });

  it('do not go to a phone whose registration lacks handlesPreparationReminders', async () => {
    await runEveningBefore({});

    expect(listSentIds()).toEqual([]);
  });

  it('leave out homework that is done', async () => {
    await runEveningBefore({
      registration: { handlesPreparationReminders: true },
      completedDate: '2026-03-06',
    });

    expect(listSentIds()).toEqual(['agenda_2026-03-07']);
  });
});

describe('the cost of one account', () => {
  function readAccountSettings() {
    return readSettings(context.database, { uid: UID, timeZone: TIME_ZONE }, DUE_AT);
  }

  it('is at most MAX_ROW_COUNT reminders', async () => {
    const rows = Array.from({ length: MAX_ROW_COUNT + 20 }, (_, index) =>
      buildReminderRow(SEED_CONTEXT, `reminder-${index}`),
    );
    await Promise.all(rows.map(writeRow));

    expect((await readAccountSettings()).reminders).toHaveLength(MAX_ROW_COUNT);
  });

  it('does not include fieldUpdatedAt', async () => {
    await writeRow(buildAffirmationScheduleRow(SEED_CONTEXT));

    expect(JSON.stringify(await readAccountSettings())).not.toContain('fieldUpdatedAt');
  });
});
