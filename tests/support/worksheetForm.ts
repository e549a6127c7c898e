import { waitFor } from '@testing-library/react-native';
import { pressControl } from './launchApp';

/** Opens a step of the open worksheet from its list of questions. */
export async function openQuestion(question) {
  await pressControl('All questions');
  await pressControl(new RegExp(`^${question.replace('?', '\\?')}, `));
}

/** Waits until the server has one journal entry, whose answers match `expectedAnswers`. Returns it. */
export function waitForServerAnswers({ server, uid }, expectedAnswers) {
  return waitFor(async () => {
    const rows = await server.listRows(uid, 'journalEntries');
    expect(rows.map((row) => JSON.parse(row.worksheetAnswers))).toMatchObject([expectedAnswers]);
    return rows[0];
  });
}
