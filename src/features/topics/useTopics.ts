import { isLiveRow, type SessionTopic } from '@midpath/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector, type RootState } from '@/store';
import { listUndatedRows } from '@/sync';

/** Returns the topics that are not ticked off, oldest first. */
export function selectTopics(state: RootState): SessionTopic[] {
  return listUndatedRows(state.account, 'sessionTopics')
    .filter(isLiveRow)
    .sort((left, right) => left.createdAt - right.createdAt);
}

export function useTopics(): SessionTopic[] {
  return useAppSelector(selectTopics, shallowEqual);
}
