import { speak, stop } from 'expo-speech';
import type { Speech } from './MeditationServices';

/** 1 is the system's normal rate. */
const SPEECH_RATE = 0.85;

export const phoneSpeech: Speech = {
  // The captions are in English whatever the phone's language.
  speakText: (text) => speak(text, { language: 'en', rate: SPEECH_RATE }),
  stopSpeaking: () => void stop(),
};
