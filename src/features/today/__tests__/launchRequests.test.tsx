import { act } from '@testing-library/react-native';
import { holdResponses } from '@tests/support/holdResponses';
import { killApp, launchApp, renderApp } from '@tests/support/launchApp';

it('pulls each collection once when Today opens during the launch’s pull', async () => {
  const app = await launchApp();
  await killApp(app.services);
  const listChangesSpy = jest.spyOn(app.server, 'listChanges');
  const pull = holdResponses(app, 'fetchChanges');

  await renderApp(app.services);
  pull.release();
  await act(() => new Promise(setImmediate));

  const collections = listChangesSpy.mock.calls.map(([, collection]) => collection);
  expect(collections).toContain('diaryEntries');
  expect(collections).toEqual([...new Set(collections)]);
});
