import { screen } from '@testing-library/react-native';
import { buildCardRows } from '@tests/support/cardRows';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

it('compares the file with a card that another phone saved while the app was open', async () => {
  const app = await launchApp();
  await app.server.seedRows(buildCardRows(app, '2026-01-11', { mood: 2 }));
  app.services.filePicker.file = { name: 'history.csv', content: 'Date,Mood (0-5)\n2026-01-11,3' };
  await navigateTo('Import');

  await pressControl('Choose a file');
  await pressControl('Continue');

  expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
});
