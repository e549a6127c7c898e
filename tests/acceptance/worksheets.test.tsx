import { screen } from '@testing-library/react-native';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { buildExampleAnswers, buildWorksheetRow } from '@dev/sampleData/sampleWorksheets';
import { createTestServices } from '@tests/support/createTestServices';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import {
  killApp,
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { relaunchOffline } from '@tests/support/phoneStates';
import { buildTextAnswer } from '@tests/support/worksheetAnswers';
import { openQuestion, waitForServerAnswers } from '@tests/support/worksheetForm';

const server = new EmulatorServer();

async function switchToNewPhone({ services, uid }) {
  await killApp(services);
  const newServices = createTestServices(server);
  await newServices.backend.auth.signInWithToken(createEmulatorToken(uid));
  await renderApp(newServices);
  return newServices;
}

async function editAnswer(entryName, label, text) {
  await openTab('Journal');
  await pressControl(entryName);
  await pressControl(new RegExp(`^${label}, `));
  await typeText(label, text);
  await pressControl('Save');
  await screen.findByRole('button', { name: `${label}, ${text}` });
}

it('takes Check the Facts from homework, through a killed app, to an edit on a second phone', async () => {
  const app = await launchApp({ server });
  await navigateTo('SkillDetail', { skillId: 'check-the-facts' });
  await pressControl('Set as homework');
  await pressControl('Set homework');
  await pressControl('Back');
  await pressControl(/^Homework: Check the Facts/);
  await typeText('What happened', 'No reply since noon');
  await openQuestion('What did you tell yourself?');

  await restartApp(app.services);
  await pressControl(/^Homework: Check the Facts/);
  await typeText('What I told myself', 'She is done with me');
  await openQuestion('How strong is it now?');
  await pressControl('Finish');
  await pressControl('Rate it on my card');
  await pressControl(/^5, /, 'radio');
  await waitForServerRows(app, 'entrySkills', [{ skillId: 'check-the-facts', rating: 5 }]);
  await switchToNewPhone(app);
  await editAnswer(/^Check the Facts\. Worksheet/, 'What happened', 'No reply all day');

  const entry = await waitForServerAnswers(app, {
    event: buildTextAnswer('No reply all day'),
    interpretation: buildTextAnswer('She is done with me'),
  });
  await waitForServerRows(app, 'homeworkItems', [
    { completedDate: app.today, journalEntryId: entry.id },
  ]);
});

it('keeps both edits when two phones change different answers', async () => {
  const app = await launchApp({
    server,
    account: { buildExtraRows: (context) => [buildWorksheetRow(context, 'dear-man')] },
  });
  await openTab('Journal');
  await screen.findByText('1 entry');
  await relaunchOffline(app.services);
  await editAnswer(/^DEAR MAN/, 'Express', 'From the first phone');
  const secondServices = await switchToNewPhone(app);
  await editAnswer(/^DEAR MAN/, 'Assert', 'From the second phone');
  await waitForServerAnswers(app, { assert: buildTextAnswer('From the second phone') });

  await killApp(secondServices);
  app.services.network.setOnline(true);
  await renderApp(app.services);

  const answers = buildExampleAnswers('dear-man', {
    express: buildTextAnswer('From the first phone'),
    assert: buildTextAnswer('From the second phone'),
  });
  const { body } = await waitForServerAnswers(app, answers);
  expect(body).toBe(buildWorksheetRow(app, 'dear-man', { answers }).row.body);
});
