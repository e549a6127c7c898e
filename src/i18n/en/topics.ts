export const topics = {
  bring: 'Bring to my session',
  onAgenda: 'On your agenda',
  removeHint: 'Takes it off your agenda',
  added: 'Added to your agenda',
  removed: 'Taken off your agenda',
};
