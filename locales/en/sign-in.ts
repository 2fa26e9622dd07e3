export const signIn = {
  tagline: 'Your private health journal',
  title: 'Sign in or sign up',
  text: 'We email you a link. There is no password to remember.',
  email: 'Email address',
  send: 'Email me a link',
  because: {
    expired: 'Please sign in again. Everything you logged is still on this device.',
    deleted: 'Your account and its data have been deleted.',
  },
  sent: {
    title: 'Check your email',
    text: 'We sent a link to {{email}}. Open it on this device within 15 minutes.',
    resend: 'Send it again',
    again: 'A new link is on its way.',
    change: 'Use another address',
  },
  verify: {
    title: 'One more tap',
    text: 'Continue to open your journal on this device.',
    continue: 'Continue',
    openApp: 'Open in the app',
  },
  expired: {
    title: 'This link has expired',
    text: 'A link works once, within 15 minutes.',
    another: 'Get a new link',
  },
};
