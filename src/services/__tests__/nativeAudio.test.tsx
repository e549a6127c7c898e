import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  launchApp,
  navigateTo,
  pressControl,
  typeText,
  waitForServerRows,
} from '@tests/support/launchApp';
import { installNativeAudioPlayers } from '@tests/support/NativeAudioPlayer';
import { PhoneTrack } from '../meditations/PhoneTrack';

async function openLibrary() {
  const players = installNativeAudioPlayers();
  const app = await launchApp({
    configure(services) {
      services.audioOutput = { startTrack: (options) => new PhoneTrack(options) };
    },
  });
  await navigateTo('Meditations');
  return { ...app, players };
}

async function playPractice() {
  const app = await openLibrary();
  await typeText('Search meditations', 'Urge surfing');
  await pressControl(/^Urge surfing,/);
  await screen.findByRole('button', { name: 'Pause', busy: false });
  return { ...app, player: app.players[0] };
}

function updatePlayer(player, changes) {
  return act(async () => player.updateState(changes));
}

describe('a stall in mid-play', () => {
  it('shows as loading, not as paused', async () => {
    const { player } = await playPractice();

    await updatePlayer(player, { isBuffering: true });

    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
  });

  it('stays paused if the user pauses during it', async () => {
    const { player } = await playPractice();
    await updatePlayer(player, { isBuffering: true });

    await pressControl('Pause');
    await updatePlayer(player, { isBuffering: false });

    expect(player.playing).toBe(false);
  });
});

if (Platform.OS === 'android') {
  describe('audio focus', () => {
    it.each([
      ['a stall', { isBuffering: true }, { isBuffering: false }],
      ['a pause on the lock screen', { shouldPlay: false }, { shouldPlay: true }],
    ])('is requested again after %s', async (_description, interruption, recovery) => {
      const { player } = await playPractice();

      await updatePlayer(player, interruption);
      await updatePlayer(player, recovery);

      expect(player.hasAudioFocus).toBe(true);
    });

    it('is requested again after a seek', async () => {
      const { player } = await playPractice();

      await pressControl('Forward 15 seconds');

      expect(player).toMatchObject({ currentTime: 15, hasAudioFocus: true });
    });

    it('is not requested for a status that is older than a pause', async () => {
      const { player } = await playPractice();
      await updatePlayer(player, { isBuffering: true });

      await act(async () => {
        player.updateState({ isBuffering: false });
        player.pause();
      });

      expect(player.playing).toBe(false);
    });
  });
}

it('logs one session when the native player reports the end twice', async () => {
  const { player, ...app } = await playPractice();

  await act(async () => {
    player.updateState({ didJustFinish: true, shouldPlay: false });
    player.updateState({ didJustFinish: true });
  });

  await waitForServerRows(app, 'meditationSessions', [{ completed: true }]);
});

describe('the silent timer', () => {
  async function startTimer() {
    const { players } = await openLibrary();
    await pressControl(/^Silent timer/);
    await pressControl('Start');
    await screen.findByRole('button', { name: 'Pause', busy: false });
    return players;
  }

  it('leaves the native player ten minutes before the closing bell', async () => {
    const [, timerPlayer] = await startTimer();

    expect(timerPlayer).toMatchObject({ shouldPlay: true, currentTime: 50 * 60 });
  });

  it('gives the lock screen to the timer, without seeking, and not to the opening bell', async () => {
    const players = await startTimer();

    expect(players.map((player) => player.lockScreenOptions)).toEqual([
      null,
      { isLiveStream: true },
    ]);
  });
});
