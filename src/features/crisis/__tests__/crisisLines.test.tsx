import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from '@tests/support/launchApp';

async function openCrisis(regionCode) {
  const { services } = await launchApp({
    account: null,
    configure: ({ locale }) => void (locale.getRegionCode = () => regionCode),
  });
  await pressControl('I need help now');
  return services;
}

it.each([
  ['US', 'Call 988', 'tel:988'],
  ['US', 'Text 988', 'sms:988'],
  ['AU', 'Call 13 11 14', 'tel:131114'],
  ['AU', 'Call 000', 'tel:000'],
  ['DE', 'Find a helpline', 'https://findahelpline.com'],
])('in %s, "%s" opens %s', async (regionCode, label, expectedUrl) => {
  const { links } = await openCrisis(regionCode);

  await pressControl(label);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each(['DE', null])(
  'shows no other country’s number when the region is %p',
  async (regionCode) => {
    await openCrisis(regionCode);

    expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Call|Text) / })).toBeNull();
  },
);

it('keeps a selected country after a restart', async () => {
  const services = await openCrisis('US');
  await pressControl('Change country');
  await pressControl('New Zealand', 'radio');
  await waitFor(() =>
    expect(services.plainStorage.values.get('persist:preferences')).toContain('NZ'),
  );

  await restartApp(services);
  await pressControl('I need help now');

  expect(await screen.findByRole('button', { name: 'Call 1737' })).toBeOnTheScreen();
});

it.each([
  ['Call 116 123', '116 123'],
  ['Text SHOUT to 85258', 'SHOUT to 85258'],
])('shows the number when "%s" cannot open an app', async (label, expectedText) => {
  const { links } = await openCrisis('GB');
  links.openUrl.mockRejectedValue(new Error('no handler for url'));

  await pressControl(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
