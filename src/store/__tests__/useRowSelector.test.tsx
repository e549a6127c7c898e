import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { accountActions, listLoadedRows } from '@/sync';
import { FakeKeyValueStorage } from '@dev/fakes/FakeKeyValueStorage';
import { createAppStore } from '../createAppStore';
import { useRowSelector } from '../rowHooks';

function renderTopicCount() {
  const store = createAppStore(new FakeKeyValueStorage());
  const countTopics = jest.fn(({ account }) => listLoadedRows(account, 'sessionTopics').length);
  const { result } = renderHook(() => useRowSelector(['sessionTopics'], countTopics), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  countTopics.mockClear();
  return { store, countTopics, result };
}

async function addRow(store, collection) {
  const changes = [{ collection, partition: 'all', id: 'row', row: { id: 'row' } }];
  await act(async () => store.dispatch(accountActions.applyRowChanges({ changes, status: {} })));
}

it('returns the new value when a row of its collections changes', async () => {
  const { store, result } = renderTopicCount();

  await addRow(store, 'sessionTopics');

  expect(result.current).toBe(1);
});

it('does not run the selector when another collection changes', async () => {
  const { store, countTopics } = renderTopicCount();

  await addRow(store, 'crisisItems');

  expect(countTopics).not.toHaveBeenCalled();
});
