import { findCaption, type MeditationCaption } from '@midpath/core';
import type { Speech } from '@/services/meditations';
import type { Player } from './Player';

/** Speaks each caption as `player` reaches it, with no render involved, so it works in the background. Returns a function that stops. */
export function speakCaptions(player: Player, speech: Speech): () => void {
  let spokenCaption: MeditationCaption | undefined;

  function setCaption(caption: MeditationCaption | undefined): void {
    if (caption === spokenCaption) return;
    if (spokenCaption) speech.stopSpeaking();
    if (caption) speech.speakText(caption.text);
    spokenCaption = caption;
  }

  const unsubscribe = player.subscribe(() => {
    const playback = player.getState();
    setCaption(
      playback?.status === 'playing'
        ? findCaption(playback.meditation, playback.positionSec)
        : undefined,
    );
  });
  return () => {
    unsubscribe();
    setCaption(undefined);
  };
}
