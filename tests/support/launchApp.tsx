import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/RootNavigator';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { FakeServer } from '@dev/fakes/FakeServer';
import { createTestServices } from './createTestServices';
import { seedAccount } from './seedAccount';

/**
 * Renders the whole app on a new phone, and waits for its first screen.
 *
 * - `server`: a `FakeServer` by default; acceptance tests pass an `EmulatorServer`.
 * - `account`: `SampleAccountOptions`, or null to start signed out.
 * - `configure(services)`: changes the phone before the app starts.
 *
 * Returns `{ services, server }` with the account's `SeedContext`: `uid`, `today` and `now`.
 */
export async function launchApp({ server = new FakeServer(), account = {}, configure } = {}) {
  const services = createTestServices(server);
  await configure?.(services);
  const { clock, backend } = services;
  const context =
    account &&
    (await seedAccount(server, account, {
      now: Math.min(clock.getNow(), Date.now()),
      timeZone: clock.getTimeZone(),
    }));
  if (context) await backend.auth.signInWithToken(createEmulatorToken(context.uid));

  await renderApp(services);
  return { services, server, ...context };
}

/** Starts the app on a phone, and waits for its first screen. */
export async function renderApp(services) {
  render(<App services={services} />);
  await screen.findAllByLabelText(/^(Crisis|Continue with email|Unlock|Retry)$/);
  await flushPromises();
}

function flushPromises() {
  return act(() => new Promise(setImmediate));
}

/** Ends the app as the system would: nothing that it writes while unmounting is kept. */
export async function killApp({ plainStorage }) {
  const storedEntries = [...plainStorage.values];
  screen.unmount();
  await flushPromises();
  plainStorage.values.clear();
  storedEntries.forEach(([key, value]) => plainStorage.values.set(key, value));
}

/** Lets pending writes finish, kills the app, and starts it again on the same phone. */
export async function restartApp(services) {
  await flushPromises();
  await killApp(services);
  await renderApp(services);
}

export function navigateTo(routeName, params) {
  return act(async () => navigationRef.navigate(routeName, params));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Waits for the enabled control with this accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

let touchTimestamp = 0;

/** Touches each control in turn at one point, 150 ms apart, as a double tap does. */
export async function doubleTapControl(firstName, secondName = firstName, role = 'button') {
  touchTimestamp += 10_000;
  for (const name of [firstName, secondName]) {
    const control = await screen.findByRole(role, { name });
    touchTimestamp += 150;
    await act(async () => {
      fireEvent(control, 'pressIn', {
        nativeEvent: { pageX: 9, pageY: 9, timestamp: touchTimestamp },
      });
      fireEvent.press(control);
    });
  }
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

/** Replaces the text of the field with this label. */
export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Waits until the server's rows of `collection` match `expectedRows`, in id order. */
export function waitForServerRows({ server, uid }, collection, expectedRows) {
  return waitFor(async () => {
    const rows = await server.listRows(uid, collection);
    expect(rows.sort((left, right) => left.id.localeCompare(right.id))).toMatchObject(expectedRows);
  });
}
