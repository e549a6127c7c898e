import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '@tests/support/launchApp';
import { createFakeLocale } from '@tests/support/locales';

it('shows a British phone its own date order, and a calendar that starts on Monday', async () => {
  await launchApp({
    configure(services) {
      services.locale = createFakeLocale('en-GB');
      services.clock.setNow('2026-05-13T12:00:00Z');
    },
  });

  await pressControl('Choose a date, Wednesday 13 May');

  const weekdayNames = screen
    .getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, { includeHiddenElements: true })
    .map(({ props }) => props.children);
  expect(weekdayNames.slice(-7)).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
});
