import { mergeVoiceCheckIn } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BUILT_IN_SKILLS } from '@content/skills';
import { buildCardRows } from '@tests/support/cardRows';
import { navigateTo, pressControl } from '@tests/support/launchApp';
import { launchOnSaturday, SATURDAY } from '@tests/support/launchOnSaturday';

/** It is not on the account's card, so only the remote change can put it in a report. */
const SKILL = BUILT_IN_SKILLS.find(({ id }) => id === 'urge-surfing');

function buildVoiceRows({ uid, server }) {
  const { entry, skillRows } = mergeVoiceCheckIn({
    uid,
    date: SATURDAY,
    now: server.getNow(),
    ratings: [{ skill: SKILL, rating: 5 }],
  });
  return [
    { collection: 'diaryEntries', row: entry },
    { collection: 'entrySkills', row: skillRows[0] },
  ];
}

function buildOtherPhoneRows(app) {
  return buildCardRows(app, '2020-03-10', {
    skills: { [SKILL.id]: { label: SKILL.name, rating: 5 } },
  });
}

function waitForFile({ services: { documents } }) {
  return waitFor(() => {
    expect(documents.files).toHaveLength(1);
    return documents.files[0];
  });
}

describe.each([
  ['a voice check-in', buildVoiceRows],
  ['another phone’s card', buildOtherPhoneRows],
])('%s, saved while the app is open,', (_name, buildRows) => {
  async function openAfterRemoteChange(routeName) {
    const app = await launchOnSaturday({ subscription: 'active' });
    await act(() => app.server.seedRows(buildRows(app)));
    await navigateTo(routeName);
    return app;
  }

  it('is in the grid', async () => {
    await openAfterRemoteChange('WeekGrid');

    await pressControl('Grid', 'radio');

    expect(await screen.findByLabelText(/^Urge Surfing, \w+day, 5,/)).toBeOnTheScreen();
  });

  it('is in the PDF', async () => {
    const app = await openAfterRemoteChange('ExportPdf');

    await pressControl('Share PDF');

    expect((await waitForFile(app)).html).toContain('Urge Surfing helped once');
  });

  it('is in the CSV', async () => {
    const app = await openAfterRemoteChange('ExportData');
    await pressControl(/^Diary cards/, 'radio');

    await pressControl('Export CSV');

    expect((await waitForFile(app)).content).toContain('Urge Surfing');
  });

  it('is in the JSON', async () => {
    const app = await openAfterRemoteChange('ExportData');

    await pressControl('Export JSON');

    const { collections } = JSON.parse((await waitForFile(app)).content);
    expect(collections.entrySkills).toMatchObject([{ skillId: SKILL.id, rating: 5 }]);
  });
});
