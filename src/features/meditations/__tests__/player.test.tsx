import { act, screen } from '@testing-library/react-native';
import { navigateTo, pressControl, restartApp } from '@tests/support/launchApp';
import { lockApp } from '@tests/support/phoneStates';
import {
  failTrack,
  openPlayer,
  playMeditation,
  PRACTICE,
  reportTrackState,
  STREAM,
} from './openLibrary';

const [FIRST_CAPTION, SECOND_CAPTION] = PRACTICE.captions;

describe('controls', () => {
  it('pauses the track', async () => {
    const { services } = await openPlayer(PRACTICE);

    await pressControl('Pause');

    expect(services.audioOutput.lastTrack.state.status).toBe('paused');
  });

  it('resumes after a pause from the lock screen', async () => {
    const { services } = await openPlayer(PRACTICE);
    await reportTrackState(services, { status: 'paused' });

    await pressControl('Play');

    expect(services.audioOutput.lastTrack.state.status).toBe('playing');
  });

  it.each([
    ['Forward 15 seconds', 40, 55],
    ['Back 15 seconds', 10, 0],
    ['Forward 15 seconds', 295, 299],
  ])('"%s" moves from %d to %d', async (label, positionSec, expectedSec) => {
    const { services } = await openPlayer(PRACTICE);
    await reportTrackState(services, { positionSec });

    await pressControl(label);

    expect(services.audioOutput.lastTrack.state.positionSec).toBe(expectedSec);
  });

  it('seeks on a screen reader’s adjust gesture', async () => {
    await openPlayer(PRACTICE);

    act(() =>
      screen
        .getByRole('adjustable')
        .props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } }),
    );

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:15 of 5:00' });
  });

  it('links a recording’s publisher and licence to its source', async () => {
    const { services } = await openPlayer(STREAM);

    await pressControl('Sample Publisher · CC BY 4.0', 'link');

    expect(services.links.openUrl).toHaveBeenCalledWith(STREAM.sourceUrl);
  });

  it('keeps the title off the lock screen', async () => {
    const { services } = await openPlayer(PRACTICE);

    expect(services.audioOutput.lastTrack.options.lockScreenMetadata).toEqual({
      title: 'Meditation',
      artist: 'Midpath',
    });
  });
});

describe('captions', () => {
  it('shows the caption of the current position', async () => {
    const { services } = await openPlayer(PRACTICE);

    await reportTrackState(services, { positionSec: SECOND_CAPTION.startSec });

    expect(screen.getByText(SECOND_CAPTION.text)).toBeOnTheScreen();
  });

  it('speaks each caption once', async () => {
    const { services } = await openPlayer(PRACTICE);

    for (const positionSec of [
      FIRST_CAPTION.startSec,
      FIRST_CAPTION.startSec + 1,
      SECOND_CAPTION.startSec,
    ])
      await reportTrackState(services, { positionSec });

    expect(services.speech.spokenTexts).toEqual([FIRST_CAPTION.text, SECOND_CAPTION.text]);
  });

  it('stops speaking on pause', async () => {
    const { services } = await openPlayer(PRACTICE);
    await reportTrackState(services, { positionSec: FIRST_CAPTION.startSec });

    await pressControl('Pause');

    expect(services.speech.isSpeaking).toBe(false);
  });

  it('speaks nothing with Read aloud off', async () => {
    const { services } = await openPlayer(PRACTICE);

    await pressControl('Read aloud', 'switch');
    await reportTrackState(services, { positionSec: FIRST_CAPTION.startSec });

    expect(services.speech.spokenTexts).toEqual([]);
  });
});

describe('resuming', () => {
  async function playAfterRestart(services) {
    await restartApp(services);
    await navigateTo('Meditations');
    await playMeditation(PRACTICE.title);
  }

  it.each([
    ['playing', 95],
    ['finished', 0],
  ])('starts a meditation that was left %s at %d seconds', async (status, expectedSec) => {
    const { services } = await openPlayer(PRACTICE);
    await reportTrackState(services, { positionSec: 95 });
    await reportTrackState(services, { status });

    await playAfterRestart(services);

    expect(services.audioOutput.lastTrack.options.startSec).toBe(expectedSec);
  });

  it('offers to start a resumed meditation from the beginning', async () => {
    const { services } = await openPlayer(PRACTICE);
    await reportTrackState(services, { positionSec: 95 });
    await playAfterRestart(services);

    await pressControl('Start from the beginning');

    expect(services.audioOutput.lastTrack.state.positionSec).toBe(0);
  });
});

describe('lifetime', () => {
  it('keeps playing in the mini player on the tabs', async () => {
    const { services } = await openPlayer(PRACTICE);
    await pressControl('Close');
    await pressControl('Back');

    await reportTrackState(services, { positionSec: 60 });

    expect(screen.getByText('4:00 left')).toBeOnTheScreen();
  });

  it('releases the track when another meditation starts', async () => {
    const { services } = await openPlayer(PRACTICE);
    const firstTrack = services.audioOutput.lastTrack;
    await pressControl('Close');

    await playMeditation(STREAM.title);

    expect(firstTrack.isReleased).toBe(true);
  });

  it('pauses when Crisis opens', async () => {
    const { services } = await openPlayer(PRACTICE);

    await pressControl('Crisis');

    expect(services.audioOutput.lastTrack.state.status).toBe('paused');
  });

  it('pauses when Crisis opens from the lock screen', async () => {
    const { services } = await openPlayer(PRACTICE);
    await lockApp(services);

    await pressControl('I need help now');

    expect(services.audioOutput.lastTrack.state.status).toBe('paused');
  });

  it('releases the track on sign-out', async () => {
    const { services } = await openPlayer(PRACTICE);

    await act(() => services.backend.auth.signOut());

    expect(services.audioOutput.lastTrack.isReleased).toBe(true);
    expect(services.crashReporter.errors).toEqual([]);
  });
});

describe('failure', () => {
  afterEach(() => jest.useRealTimers());

  it('retries a failed stream from the same position', async () => {
    const { services } = await openPlayer(STREAM);
    await reportTrackState(services, { positionSec: 70 });
    await failTrack(services);
    expect(screen.getByText('Can’t play right now')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(services.audioOutput.lastTrack.options).toMatchObject({
      audioPath: STREAM.audioPath,
      startSec: 70,
    });
  });

  it('treats 30 seconds of buffering as a failure', async () => {
    const { services } = await openPlayer(STREAM);
    jest.useFakeTimers();

    act(() => {
      services.audioOutput.lastTrack.reportState({ status: 'loading' });
      jest.advanceTimersByTime(30_000);
    });

    expect(screen.getByText('Can’t play right now')).toBeOnTheScreen();
  });
});
