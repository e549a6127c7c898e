import { speak, stop } from 'expo-speech';
import { phoneSpeech } from '../phoneSpeech';

it('speaks slowly in an English voice', () => {
  phoneSpeech.speakText('Breathe in.');

  expect(speak).toHaveBeenCalledWith('Breathe in.', { language: 'en', rate: 0.85 });
});

it('interrupts the current utterance', () => {
  phoneSpeech.stopSpeaking();

  expect(stop).toHaveBeenCalled();
});
