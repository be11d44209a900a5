export const TEST_PASSWORD = 'tutti-demo';

/** The members of the demo band. The first one is its admin. */
export const TEST_LOGINS = [
  { email: 'admin@tutti.test', displayName: 'Admin', instrument: 'guitar' },
  { email: 'vocals@tutti.test', displayName: 'Vocalist', instrument: 'vocals' },
  { email: 'guitar@tutti.test', displayName: 'Guitarist', instrument: 'guitar' },
  { email: 'bass@tutti.test', displayName: 'Bassist', instrument: 'bass' },
  { email: 'keys@tutti.test', displayName: 'Keyboardist', instrument: 'keys' },
  { email: 'drums@tutti.test', displayName: 'Drummer', instrument: 'drums' },
];
