import { getNextStep, parseCount, parseHoursAsMinutes, parseMinutes } from '../quantities';

it.each([
  ['6.5', 390],
  ['6,5', 390],
  ['6:30', 390],
  [' 06:05 ', 365],
  ['7', 420],
  ['.5', 30],
  ['6.', 360],
  ['6:', 360],
  ['6.33', 380],
  ['6.5 h', 390],
  ['8 Hours', 480],
  ['6h30', 390],
  ['6 h 5 min', 365],
  ['20 min', 20],
  ['6:3', null],
  ['6:60', null],
  ['6.5.1', null],
  ['-1', null],
  ['1e1', null],
  ['seven', null],
  ['', null],
])('reads the hours "%s" as %s minutes', (text, expectedMinutes) => {
  expect(parseHoursAsMinutes(text)).toBe(expectedMinutes);
});

it.each([
  ['30', 30],
  [' 30 min ', 30],
  ['1500', 1500],
  ['1.5', null],
  ['1,5', null],
  ['1 h', null],
])('reads the minutes "%s" as %s', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

it.each([
  [' 3 ', 3],
  ['2.5', null],
  ['a few', null],
])('reads the count "%s" as %s', (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});

it.each([
  [390, 1, 420],
  [390, -1, 360],
  [380, 1, 390],
  [380, -1, 360],
])('steps %i minutes in direction %i to %i', (value, direction, expectedValue) => {
  expect(getNextStep(value, 30, direction)).toBe(expectedValue);
});
