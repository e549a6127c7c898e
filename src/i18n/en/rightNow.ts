export const rightNow = {
  name: 'Right now',
  title: 'What’s here?',
};
