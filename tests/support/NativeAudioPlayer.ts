import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

/**
 * Stands in for expo-audio's native player. Its statuses follow `currentStatus` in AudioPlayer.kt and
 * AudioPlayer.swift, and its audio focus follows AudioModule.kt.
 */
class NativeAudioPlayer {
  hasAudioFocus = false;
  isReleased = false;
  lockScreenOptions = null;
  currentTime = 0;
  shouldPlay = false;
  isBuffering = false;
  listeners = new Set();

  get playing() {
    return this.shouldPlay && !this.isBuffering;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    void Promise.resolve().then(() => this.updateState({}));
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.hasAudioFocus = true;
    if (!this.shouldPlay) this.updateState({ shouldPlay: true });
  }

  pause() {
    this.updateState({ shouldPlay: false });
  }

  async seekTo(currentTime) {
    this.updateState({ currentTime, isBuffering: true });
    this.updateState({ isBuffering: false });
  }

  setActiveForLockScreen(_isActive, _metadata, options) {
    this.lockScreenOptions = options;
  }

  clearLockScreenControls() {
    this.lockScreenOptions = null;
  }

  remove() {}

  release() {
    this.isReleased = true;
  }

  /** Changes the native state. As on a phone, JavaScript receives the status in a later task. */
  updateState({ didJustFinish = false, ...changes }) {
    if (this.isReleased) throw new Error('the shared object was already released');
    Object.assign(this, changes);
    if (!this.playing) this.hasAudioFocus = false;
    const { currentTime, isBuffering } = this;
    const playing = Platform.OS === 'android' ? this.shouldPlay : this.playing;
    const status = {
      isLoaded: true,
      duration: 0,
      currentTime,
      isBuffering,
      playing,
      didJustFinish,
    };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }
}

/** Makes expo-audio create `NativeAudioPlayer`s. Returns the list to which each is added. */
export function installNativeAudioPlayers() {
  const players = [];
  createAudioPlayer.mockImplementation(() => {
    players.push(new NativeAudioPlayer());
    return players.at(-1);
  });
  return players;
}
