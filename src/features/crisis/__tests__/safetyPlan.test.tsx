import { act, screen } from '@testing-library/react-native';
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

it('asks before a reminder tap discards a half-typed line', async () => {
  const { services } = await openSamplePlan();
  await pressControl('Edit my plan');
  await pressControl('Add to Warning signs');
  await typeText('What tells you a crisis may be coming?', 'Skipping m');

  await act(async () => services.push.tapNotification({ type: 'diary' }));
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Skipping m')).toBeOnTheScreen();
});

describe('the PDF', () => {
  it('has a free user’s steps, numbers and crisis line', async () => {
    const { services } = await openSamplePlan();

    await pressControl('Print or send as a PDF');

    expect(services.documents.files[0].html).toMatch(
      /1\. Warning signs.*My sister · \(202\) 555-0142.*6\. Making.*call 988.*Call 911/s,
    );
  });

  it('shows an error when the file cannot be made', async () => {
    const { services } = await openSamplePlan();
    jest.spyOn(services.documents, 'sharePdf').mockRejectedValue(new Error('disk is full'));

    await pressControl('Print or send as a PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t make the PDF/);
  });
});
