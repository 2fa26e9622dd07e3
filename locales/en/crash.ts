export const crash = {
  broke: {
    title: 'Something went wrong',
    text: 'This screen ran into a problem. Everything you saved is safe.',
  },
  notLoaded: {
    title: 'This screen did not load',
    text: 'It needs a connection the first time. Everything you saved is safe.',
  },
  restart: 'Restart Sprigday',
};
