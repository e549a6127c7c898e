import { buildTopicFields } from '../topics';

it.each([
  ['  Two\n\nlines ', 'Two lines'],
  ['🌧'.repeat(5000), `${'🌧'.repeat(120)}…`],
])('shortens source %# to one line of whole characters', (text, expected) => {
  expect(buildTopicFields({ text, sourceDate: '2026-03-10' }).text).toBe(expected);
});
