import { convertHtmlToText } from '@midpath/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSampleEntitlementRows } from '@dev/subscription/sampleRows';
import {
  getCurrentRoute,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { buildEntryRow, openNewEntry, openSavedEntry } from './openEntry';

async function reopenKeptDraft() {
  await openNewEntry();
  await typeText('Entry', 'Half a thought');
  await pressControl('Back');
  await pressControl('Keep as a draft');
  await pressControl(/, Draft/);
}

/** Pulls another phone's title, and `extraRows`. The list under the editor shows that it has arrived. */
async function pullRemoteEdit(app, fields, extraRows = []) {
  const row = buildEntryRow(app, { title: 'Remote title', updatedAt: Date.now(), ...fields });
  await app.server.seedRows([row, ...extraRows]);
  act(() => app.services.lifecycle.setState('active'));
  await screen.findByText('Remote title', { includeHiddenElements: true });
}

describe('drafts', () => {
  it('survive a killed app', async () => {
    const { services } = await openNewEntry();
    await typeText('Entry', '<div>Half a thought</div>');

    await restartApp(services);
    await openTab('Journal');
    await pressControl(/^Half a thought, Draft/);

    expect(await screen.findByLabelText('Entry')).toHaveDisplayValue('<div>Half a thought</div>');
  });

  it('are listed beside the saved entry when kept', async () => {
    await openSavedEntry();
    await typeText('Title', 'Changed title');

    await pressControl('Back');
    await pressControl('Keep as a draft');

    expect(await screen.findByRole('button', { name: /^Changed title, Draft/ })).toBeOnTheScreen();
    expect(screen.getByText('Saved title')).toBeOnTheScreen();
  });

  it.each(['Save entry', 'Discard changes'])('are removed by "%s"', async (label) => {
    const { services } = await openSavedEntry();
    await typeText('Title', 'Changed title');

    await pressControl('Back');
    await pressControl(label);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Journal'));
    expect((await services.encryptedStorage.listKeys()).join()).not.toContain('journalDrafts');
  });

  it('stay as they were kept when later changes are discarded', async () => {
    await reopenKeptDraft();
    await typeText('Entry', 'Half a thought more');

    await pressControl('Back');
    await pressControl('Discard changes');
    await pressControl(/, Draft/);

    expect(await screen.findByLabelText('Entry')).toHaveDisplayValue('Half a thought');
  });

  it('can be deleted when reopened without a change', async () => {
    await reopenKeptDraft();

    await pressControl('Back');
    await pressControl('Delete this draft');

    await screen.findByText('A page of your own');
    expect(screen.queryByText('Half a thought')).toBeNull();
  });

  it('are not offered for text that is too long to store', async () => {
    await openNewEntry();
    await typeText('Entry', 'a'.repeat(400_001));

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep as a draft' })).toBeNull();
  });
});

describe('a pull during typing', () => {
  it('keeps the unsaved text when the entry and the entitlement change', async () => {
    const app = await openSavedEntry();
    await typeText('Entry', 'Typed text');

    await pullRemoteEdit(app, { body: 'Remote body' }, buildSampleEntitlementRows(app, 'active'));

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Typed text');
  });

  it('keeps another phone’s change to a field that was not edited', async () => {
    const app = await openSavedEntry();
    await typeText('Entry', 'Typed text');
    await pullRemoteEdit(app);

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ title: 'Remote title', body: 'Typed text' }]);
  });

  it('keeps that change when the edit is resumed from a draft', async () => {
    const app = await openSavedEntry();
    await typeText('Entry', 'Typed text');
    await pullRemoteEdit(app);
    await restartApp(app.services);
    await openTab('Journal');
    await pressControl(/, Draft/);

    await pressControl('Save');

    await waitForServerRows(app, 'journalEntries', [{ title: 'Remote title', body: 'Typed text' }]);
  });
});

describe('an old draft saved over a newer body', () => {
  const DRAFT_BODY = '<div>Saved body</div><div>From the draft</div>';

  async function saveDraftOver(app, remoteBody) {
    await pullRemoteEdit(app, { body: remoteBody });
    await restartApp(app.services);
    await openTab('Journal');
    await pressControl(/, Draft/);
    await pressControl('Save');
  }

  function waitForServerLines(app, expectedLines) {
    return waitFor(async () => {
      const [{ body }] = await app.server.listRows(app.uid, 'journalEntries');
      expect(convertHtmlToText(body).split('\n').filter(Boolean).sort()).toEqual(expectedLines);
    });
  }

  it('merges with the body that the draft was based on', async () => {
    const app = await openSavedEntry({ body: '<div>Old opening</div><div>Saved body</div>' });
    await typeText('Entry', `<div>Old opening</div>${DRAFT_BODY}`);

    await saveDraftOver(app, '<div>New opening</div><div>Saved body</div>');

    await waitForServerLines(app, ['From the draft', 'New opening', 'Saved body']);
  });

  it('keeps both texts when the draft is from release 1.0, without a base', async () => {
    const app = await openSavedEntry();
    const draft = {
      kind: 'freeText',
      entryId: 'entry',
      date: app.today,
      name: 'Saved title',
      changes: { body: DRAFT_BODY },
    };
    await app.services.encryptedStorage.writeValue(
      `accounts/${app.uid}/local/journalDrafts/entries/entry`,
      draft,
    );

    await saveDraftOver(app, '<div>Saved body</div><div>From another phone</div>');

    await waitForServerLines(app, ['From another phone', 'From the draft', 'Saved body']);
  });
});
