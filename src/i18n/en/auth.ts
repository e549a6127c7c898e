export const auth = {
  welcome: {
    nameStart: 'Mid',
    nameEnd: 'path',
    tagline: 'Your DBT diary card, your skills, and a plan for the hard moments.',
    continueWithEmail: 'Continue with email',
    privacySummary: 'No therapist sees your entries unless you share them.',
    privacyNotice: 'Privacy notice',
  },
  email: {
    title: 'What’s your email?',
    subtitle:
      'We’ll send you a code. It signs you in, or starts a new account. There’s no password.',
    label: 'Email',
    hint: 'We use it to send the code, and we don’t keep it.',
    invalid: 'Enter one email address, like name@example.com.',
    send: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    subtitle: 'We sent an 8-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way.',
    alreadyHave: 'I already have a code',
  },
  errors: {
    wrongCode: 'That code isn’t right. Check the email, and try again.',
    expiredCode: 'That code has expired. Ask for a new one.',
    tooManyAttempts: 'That code has had too many tries. Ask for a new one.',
    mailFailed: 'We couldn’t send the email. Check the address and try again in a minute.',
  },
};
