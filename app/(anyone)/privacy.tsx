// `(journal)` shares this address, so that opening it from there closes nothing. From outside, the
// router takes the first group in the alphabet: this one, which needs no sign-in.
export { PrivacyScreen as default } from '@/features/privacy';
