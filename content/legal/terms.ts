import type { LegalDocument } from './LegalDocument';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary: 'Midpath supports therapy. It doesn’t replace it.',
  sections: [
    {
      heading: 'Not medical care',
      body: 'Midpath is a self-help and record-keeping tool. It doesn’t diagnose or treat anything, and its content hasn’t been reviewed by a clinician. Ask your doctor or therapist whether a skill is right for you.',
    },
    {
      heading: 'Not an emergency service',
      body: 'Nobody monitors what you enter, and Midpath alerts no one. If you’re in danger, call your local emergency number or a crisis line.',
    },
    {
      heading: 'Your account',
      body: 'Anyone who can read your email can sign in as you, so keep it secure. What you write belongs to you. We use it only to provide the app to you and to the providers you choose.',
    },
    {
      heading: 'Subscriptions',
      body: 'Plans last one month or six months. They’re charged to your App Store or Google Play account, and renew until you cancel there, at least 24 hours before the period ends. The store handles refunds. When a subscription ends you keep everything you made, and sharing pauses.',
    },
    {
      heading: 'Other people’s work',
      body: 'Teachers’ meditations belong to their publishers, under the licence shown in the player. They’re always free in Midpath, and are for your personal use.',
    },
  ],
};
