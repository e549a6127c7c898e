import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { BUNDLED_TRACKS } from '../bundledTracks';
import { PhoneTrack } from '../PhoneTrack';

const LOADED_STATUS = {
  isLoaded: true,
  playing: false,
  isBuffering: false,
  didJustFinish: false,
  currentTime: 0,
  duration: 120,
  error: null,
};

function startTrack(options) {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  const listeners = { onStateChange: jest.fn(), onFailure: jest.fn() };
  const track = new PhoneTrack({
    audioPath: 'https://audio.invalid/a.mp3',
    startSec: 0,
    lockScreenMetadata: { title: 'Meditation', artist: 'Midpath' },
    ...listeners,
    ...options,
  });

  function emitStatus(changes) {
    const [, listener] = player.addListener.mock.calls[0];
    listener({ ...LOADED_STATUS, ...changes });
    return new Promise(setImmediate);
  }

  return { track, player, emitStatus, ...listeners };
}

it('resolves the file name of a bundled track to its asset', () => {
  startTrack({ audioPath: 'bells-2-minutes.mp3' });

  expect(createAudioPlayer).toHaveBeenLastCalledWith(BUNDLED_TRACKS['bells-2-minutes.mp3']);
});

it('enables background playback and lock-screen controls', async () => {
  const { player, emitStatus } = startTrack();

  await emitStatus();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Meditation', artist: 'Midpath' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

it('seeks exactly to startSec and plays once the audio has loaded', async () => {
  const { player, emitStatus } = startTrack({ startSec: 42 });
  await emitStatus({ isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();

  await emitStatus();

  expect(player.seekTo).toHaveBeenCalledWith(42, 0, 0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('does not play after a pause during loading', async () => {
  const { track, player, emitStatus } = startTrack();

  track.pause();
  await emitStatus();

  expect(player.play).not.toHaveBeenCalled();
});

it('does not play after a release during preparation', async () => {
  const { track, player, emitStatus } = startTrack();
  const preparation = emitStatus();

  track.release();
  await preparation;

  expect(player.play).not.toHaveBeenCalled();
});

it.each([
  [{ playing: true }, 'playing'],
  [{ playing: true, isBuffering: true }, 'loading'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'finished'],
])('reports the native status %j as %s', async (changes, status) => {
  const { emitStatus, onStateChange } = startTrack();
  await emitStatus();

  await emitStatus({ ...changes, currentTime: 7 });

  expect(onStateChange.mock.calls).toEqual([[{ status, positionSec: 7, durationSec: 120 }]]);
});

it('reports a pause that was made during buffering', async () => {
  const { track, emitStatus, onStateChange } = startTrack();
  await emitStatus();

  track.pause();
  await emitStatus({ playing: true, isBuffering: true });

  expect(onStateChange).toHaveBeenCalledWith(expect.objectContaining({ status: 'paused' }));
});

it('reports the requested position while a seek is pending', async () => {
  const { track, player, emitStatus, onStateChange } = startTrack();
  await emitStatus();
  player.seekTo.mockReturnValue(new Promise(() => undefined));

  track.seekTo(60);
  await emitStatus({ playing: true, currentTime: 7 });

  expect(onStateChange).toHaveBeenCalledWith(expect.objectContaining({ positionSec: 60 }));
});

it('reports a native error as a failure', async () => {
  const { emitStatus, onFailure } = startTrack();

  await emitStatus({ isLoaded: false, error: 'Source error' });

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('reports a failure when the audio session cannot be activated', async () => {
  const { player, emitStatus, onFailure } = startTrack();
  player.play.mockImplementation(() => {
    throw new Error('session activation failed');
  });

  await emitStatus();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('frees the native player and its lock-screen controls on release', () => {
  const { track, player } = startTrack();

  track.release();

  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});
