import { buildRecentCardRows } from './cardRows';
import { launchApp, navigateTo, pressControl } from './launchApp';

/** `days` are the most recent cards, the last one today's. */
export async function openRightNow({
  days = [],
  now = '2026-01-09T14:14:00Z',
  buildExtraRows = (context) => buildRecentCardRows(context, days),
} = {}) {
  const app = await launchApp({
    account: { buildExtraRows },
    configure: ({ clock }) => clock.setNow(now),
  });
  await navigateTo('RightNow');
  return app;
}

export function selectStrength(strength) {
  return pressControl(`Strength ${strength} of 5`, 'radio');
}

export async function rateSubject(label, strength) {
  await pressControl(label, 'radio');
  await selectStrength(strength);
}

export async function finishPacedBreathing() {
  await pressControl('Start Paced breathing');
  await pressControl('Finish');
  await pressControl('Done');
}
