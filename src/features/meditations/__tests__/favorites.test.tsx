import { pressControl } from '@tests/support/launchApp';
import { listVisibleTitles, openLibrary, playMeditation } from './openLibrary';

const ADD_LABEL = 'Add to favourites';
const REMOVE_LABEL = 'Remove from favourites';

it.each([
  ['lists a favourite', [ADD_LABEL], ['Urge surfing']],
  ['omits a removed favourite', [ADD_LABEL, REMOVE_LABEL], []],
  [
    'lists a favourite that was added again',
    [ADD_LABEL, REMOVE_LABEL, ADD_LABEL],
    ['Urge surfing'],
  ],
])('%s', async (_description, labels, expectedTitles) => {
  await openLibrary();
  await playMeditation('Urge surfing');
  for (const label of labels) await pressControl(label);
  await pressControl('Close');
  await pressControl('Clear filters');

  await pressControl('Favourites', 'radio');

  expect(listVisibleTitles()).toEqual(expectedTitles);
});
