import type { LegalDocument } from './LegalDocument';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  summary: 'What you write is yours. There are no ads, no tracking, and nothing is sold.',
  sections: [
    {
      heading: 'What we store',
      body: 'Your cards, journal, assessments, safety plan, crisis items, quiz results, meditation history, reminders and settings, with your time zone, your subscription, who you share with, a name if you give one, and a notification address for your phone if your reminders need it. They’re kept under a random account number in Google’s Firebase.',
    },
    {
      heading: 'Your email address',
      body: 'We pass it to our mail service to send your sign-in code. Midpath keeps only a scrambled fingerprint of it, to recognise you next time. A fingerprint of your network address is kept for about a day, to limit abuse.',
    },
    {
      heading: 'How it’s protected',
      body: 'On your phone, your entries are encrypted with a key that stays in its secure storage. They’re also encrypted on the way to our servers and while stored there. This isn’t end-to-end encryption: the people who run Midpath’s servers could access them.',
    },
    {
      heading: 'Sharing with a provider',
      body: 'A provider sees nothing until you add them. Then they see only what you switch on, from that day forward, and never your safety plan or crisis items. You can stop at any time, though that can’t take back notes they’ve already made. Nobody watches your entries in real time.',
    },
    {
      heading: 'Other services',
      body: 'Streaming or downloading a teacher’s meditation connects your phone to its publisher. A provider search goes, through us, to the US national provider registry. What you say to a voice assistant passes through Amazon or Apple. Some reminders, and all purchases, pass through Apple or Google.',
    },
    {
      heading: 'Crash reports',
      body: 'If the app hits an error, Sentry receives the kind of error, where in the code it happened, and your app version, system version and phone model. A report never includes what you wrote, your email address or your account number.',
    },
    {
      heading: 'Deleting and exporting',
      body: 'An entry or item that you delete is erased from our servers after 30 days. A skill, target or activity that you remove is archived, so that past cards still make sense. Deleting your account stops all sharing at once and erases everything within 30 days; only the random account number remains, so that it can’t be used again. You can export all your data at any time, free.',
    },
  ],
};
