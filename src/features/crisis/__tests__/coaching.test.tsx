import { DAY_MS } from '@midpath/core';
import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  navigateTo,
  openTab,
  pressControl,
  restartApp,
  typeText,
} from '@tests/support/launchApp';

async function openCrisis() {
  const { services } = await launchApp({ account: { hasWriting: true } });
  await pressControl('Crisis');
  return services;
}

it('calls a free user’s therapist in one tap', async () => {
  const { links } = await openCrisis();

  await pressControl('Call my therapist');

  expect(links.openUrl).toHaveBeenCalledWith('tel:2025550178');
});

it('shows the crisis line before the therapist', async () => {
  await openCrisis();

  const [firstButton] = screen.getAllByRole('button', { name: /^Call (988|my therapist)$/ });

  expect(firstButton).toHaveAccessibleName('Call 988');
});

it('shows the therapist while signed out', async () => {
  const { backend } = await openCrisis();

  await act(() => backend.auth.signOut());

  expect(await screen.findByRole('button', { name: 'Call my therapist' })).toBeOnTheScreen();
});

describe('a new professional in the plan', () => {
  async function enterProfessional() {
    await launchApp();
    await pressControl('Crisis');
    await navigateTo('SafetyPlanEditor');
    await pressControl('Add to Professionals I can contact');
    await typeText('Which therapist, doctor or service?', 'Dr Lee');
    await typeText('Phone number (optional)', '202 555 0100');
  }

  it('appears on Crisis with their hours', async () => {
    await enterProfessional();

    await typeText('When they take calls (optional)', 'Weekdays until 8');
    await pressControl('Save');
    await pressControl('Done');

    expect(await screen.findByText('Takes calls: Weekdays until 8')).toBeOnTheScreen();
  });

  it('stays off Crisis if they are not the therapist', async () => {
    await enterProfessional();

    await pressControl(/^This is my therapist/, 'switch');
    await pressControl('Save');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(screen.queryByText('Dr Lee')).toBeNull();
  });
});

describe('notes for the call', () => {
  async function writeNotes() {
    const services = await openCrisis();
    await pressControl('Make notes');
    await typeText('What happened', 'Argued & left? ');
    return services;
  }

  async function reopenNotes(services) {
    await restartApp(services);
    await pressControl('Crisis');
    await pressControl('Make notes');
  }

  it('are not reported as backed up', async () => {
    await restartApp(await writeNotes());

    await openTab('You');

    expect(await screen.findByText('Only on this phone: your notes for a call.')).toBeOnTheScreen();
  });

  it('are not needed to call', async () => {
    const { links } = await openCrisis();
    await pressControl('Make notes');

    await pressControl('Call my therapist');

    expect(links.openUrl).toHaveBeenCalledWith('tel:2025550178');
  });

  it('become a text of the answered lines', async () => {
    const { links } = await writeNotes();
    await typeText('What I need', 'A plan');

    await pressControl('Send as a text');

    const body = encodeURIComponent('What happened: Argued & left?\nWhat I need: A plan');
    expect(links.openUrl).toHaveBeenCalledWith(`sms:2025550178&body=${body}`);
  });

  it('survive a killed app', async () => {
    await reopenNotes(await writeNotes());

    expect(screen.getByLabelText('What happened')).toHaveDisplayValue(/^Argued/);
  });

  it('offer a new start on a later day', async () => {
    const services = await writeNotes();
    services.clock.offsetMs += 2 * DAY_MS;
    await reopenNotes(services);

    await pressControl('Start new notes');

    expect(screen.getByLabelText('What happened')).toHaveDisplayValue('');
  });
});
