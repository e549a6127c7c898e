import { buildCallUrl, buildSmsUrl, parsePhoneNumber } from '../phoneNumbers';

it.each([
  ['988', 'tel:988'],
  [' (202) 555-0142 ', 'tel:2025550142'],
  ['202.555.0142', 'tel:2025550142'],
  ['+1 202–555–0142', 'tel:+12025550142'],
  ['\u202a+1 (202)\u00a0555\u20110142\u202c', 'tel:+12025550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(020) 7946 0958', 'tel:02079460958'],
  ['＋１ ２０２ ５５５ ０１４２', 'tel:+12025550142'],
  ['٢٠٢ ٥٥٥ ۰۱۴۲', 'tel:2025550142'],
  ['Tel: 202 555 0142', 'tel:2025550142'],
  ['202-555-0142, Ext. 12', 'tel:2025550142,12'],
  ['202-555-0142 x12', 'tel:2025550142,12'],
  ['116 123', 'tel:116123'],
  ['0800 111 999', 'tel:0800111999'],
  ['0477 13 11 14', 'tel:0477131114'],
  ['020-7946 0958', 'tel:02079460958'],
  ['1-800-555-0142', 'tel:18005550142'],
  ['0044 20 7946 0958', 'tel:00442079460958'],
  ['2025550142,,12#', 'tel:2025550142,12'],
])('dials %p as %s', (text, expectedUrl) => {
  expect(buildCallUrl(parsePhoneNumber(text))).toBe(expectedUrl);
});

it.each([
  '',
  '12',
  'my sister',
  '555-0142 / 555-0178',
  '555-0142, 555-0178',
  '202 555 0142 202 555 0178',
  '555-1234 555-9876',
  '555 1234 555 9876',
  '555-1234 988',
  '111, 999',
  '111,999',
  '111 999',
  '988-911',
  '116 123 999',
  '116 123; 999',
  '202 555 0142, 988',
  '+1 202 555 0142 988',
  '5551234\n988',
  '202+5550142',
  '*21*2025550142#',
  '988?body=hello',
])('does not read %p as a phone number', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

it.each([
  ['ios', 'sms:85258&body=SHOUT'],
  ['android', 'sms:85258?body=SHOUT'],
])('uses the body separator of %s', (platform, expectedUrl) => {
  expect(buildSmsUrl(parsePhoneNumber('85258'), 'SHOUT', platform)).toBe(expectedUrl);
});

it('leaves the extension out of a text message', () => {
  expect(buildSmsUrl(parsePhoneNumber('202-555-0142 x12'), null, 'ios')).toBe('sms:2025550142');
});
