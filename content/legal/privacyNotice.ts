import type { LegalDocument } from './LegalDocument';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  summary: 'What you write is yours. There are no ads, no tracking, and nothing is sold.',
  sections: [
    {
      heading: 'What we store',
      body: 'Your cards, journal, worksheets, homework, session topics, assessments, safety plan, crisis items, quiz results, meditation history, reminders and settings, with your time zone, your subscription, who you share with, a name if you give one, and a notification address for your phone if your reminders need it. They’re kept under a random account number in Google’s Firebase.',
    },
    {
      heading: 'Your email address',
      body: 'We pass it to our mail service to send your code for signing in or deleting your account. Midpath keeps only a scrambled fingerprint of it, to recognise you next time. A fingerprint of your network address is kept for about a day, to limit abuse.',
    },
    {
      heading: 'How it’s protected',
      body: 'On your phone, your entries are encrypted with a key that stays in its secure storage. They’re also encrypted on the way to our servers and while stored there. This isn’t end-to-end encryption: the people who run Midpath’s servers could access them. Your safety plan, crisis items and pinned worksheets stay on your phone if your sign-in is lost; when you sign out, you choose whether they stay.',
    },
    {
      heading: 'Sharing with a provider',
      body: 'A provider sees nothing until you add them. Then they see only what you switch on, dated that day or later, including what you wrote while it was switched off. They never see your safety plan, crisis items, homework list, session topics or unfinished drafts. You can stop at any time, though that can’t take back what they’ve already read or saved. Nobody watches your entries in real time.',
    },
    {
      heading: 'What a provider can tell',
      body: '“See what they see” shows it all. With a live link, a rating reaches them as you tap it, with whether you gave it in Right now, and a card’s note when you save or leave it. They can tell when you saved or changed each answer, and who asked for an assessment. Analytics name your targets, skills and activities and start after 7 cards; a change in them can reveal one day’s answers.',
    },
    {
      heading: 'Other services',
      body: 'Streaming or downloading a teacher’s meditation connects your phone to its publisher. A provider search goes, through us, to the US national provider registry. What you say to a voice assistant passes through Amazon or Apple; Midpath keeps the ratings, never your words. Some reminders, and all purchases, pass through Apple or Google.',
    },
    {
      heading: 'Crash reports',
      body: 'If the app hits an error, Sentry receives the kind of error, where in the code it happened, and your app version, system version and phone model. A report never includes what you wrote, your email address or your account number.',
    },
    {
      heading: 'Deleting and exporting',
      body: 'An entry or item that you delete is erased from our servers after 30 days. A skill, target or activity that you remove is archived, so that past cards still make sense. You can delete your account in the app, or on our website with a code that we email you. That stops all sharing at once, clears each phone when Midpath is next open and online there, and erases our servers’ copy within 30 days. Only the random account number remains, so that it can’t be used again. You can export all your data at any time, free. An exported file isn’t encrypted.',
    },
  ],
};
