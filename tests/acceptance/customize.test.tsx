import { MAX_CARD_SECTION_ITEM_COUNT } from '@midpath/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NO_CARD_ITEMS } from '@dev/sampleData/sampleAccount';
import { EmulatorServer } from '@tests/support/EmulatorServer';
import { launchApp, navigateTo, pressControl } from '@tests/support/launchApp';

it('the rules accept a reorder that renumbers a full section', async () => {
  const activities = Array.from({ length: MAX_CARD_SECTION_ITEM_COUNT }, (_, index) => ({
    id: `activity-${index}`,
    label: `Activity ${index}`,
    unit: 'toggle',
  }));
  const { server, uid } = await launchApp({
    server: new EmulatorServer(),
    account: { cardItems: { ...NO_CARD_ITEMS, activities } },
  });
  await navigateTo('CustomizeCard', { section: 'activities' });
  await pressControl('Take Activity 0 off my card');

  await act(async () =>
    fireEvent(screen.getByLabelText('Reorder Activity 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );

  await waitFor(async () =>
    expect(await server.listRows(uid, 'activities')).toContainEqual(
      expect.objectContaining({ id: 'activity-74', order: 73 }),
    ),
  );
});
