import { screen } from '@testing-library/react-native';
import { buildCardRows } from '@tests/support/cardRows';
import { launchApp, openTab, pressControl, restartApp } from '@tests/support/launchApp';

it('reads no old card before there is a query', async () => {
  const { services } = await launchApp({
    account: { buildExtraRows: (context) => buildCardRows(context, '2012-05-13', { note: 'Old' }) },
  });
  await restartApp(services);
  const readKeys = [];
  services.plainStorage.beforeRead = (key) => readKeys.push(key);

  await openTab('Journal');
  await pressControl('Search all you’ve written');
  await screen.findByLabelText('Search');

  expect(readKeys.join()).not.toContain('2012-05');
});
