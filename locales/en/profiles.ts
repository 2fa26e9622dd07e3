export const profiles = {
  name: 'Name',
  birthYear: 'Birth year',
  fetching: {
    title: 'Fetching your journal',
    text: 'This device needs a connection once, to get started.',
  },
  firstRun: {
    title: 'Who is this journal for?',
    text: 'You can add a private profile for someone else later.',
    start: 'Start my journal',
  },
};
