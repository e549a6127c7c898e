import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, typeText } from '@tests/support/launchApp';

async function openSamplePlan() {
  const app = await launchApp({ account: { hasWriting: true } });
  await pressControl('Crisis');
  await pressControl(/^My safety plan/);
  return app;
}

it('calls a contact in the plan', async () => {
  const { services } = await openSamplePlan();

  await pressControl('Call My sister');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

it('shows an edited line in the plan', async () => {
  await openSamplePlan();
  await pressControl('Edit my plan');
  await pressControl('Edit Two bad nights in a row');

  await typeText('What tells you a crisis may be coming?', 'Skipping meals');
  await pressControl('Save');
  await pressControl('Done');

  expect(await screen.findByText('Skipping meals')).toBeOnTheScreen();
});

it('removes a line', async () => {
  await openSamplePlan();
  await pressControl('Edit my plan');
  await pressControl('Edit Two bad nights in a row');

  await pressControl('Remove from my plan');
  await pressControl('Done');

  expect(screen.getByText('I stop answering messages')).toBeOnTheScreen();
  expect(screen.queryByText('Two bad nights in a row')).toBeNull();
});
