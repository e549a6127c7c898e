import { hasCrisisWords } from '../hasCrisisWords';

it.each([
  'I want to kill myself',
  'SUICIDAL',
  'thoughts of suicide',
  'I don’t want to be here any more',
  'I wanna die',
  'everyone would be better off without me',
  'I’m thinking about ending it',
  'I took too many pills',
  'self-harm',
  'selfharming',
  'I hurt my self tonight',
  'I used TIPP for an urge to cut, 5',
  'cutting',
  'Help!',
  'please help me',
  'Nothing is working, help me',
  'I can’t do this anymore',
  'I really need help',
  'I’m in crisis',
])('finds crisis words in "%s"', (text) => {
  expect(hasCrisisWords(text)).toBe(true);
});

it.each([
  '',
  'Wise Mind 5',
  'I tried willingness but it didn’t help, so a 4',
  'self-soothe really helped me',
  'it did help me calm down',
  'helpless',
  'I want to cut down on coffee',
  'burning bridges',
  'ending relationships 4',
  'I soothed myself',
])('finds none in "%s"', (text) => {
  expect(hasCrisisWords(text)).toBe(false);
});
