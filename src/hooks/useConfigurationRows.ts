import { shallowEqual } from 'react-redux';
import {
  CONFIGURATION_COLLECTIONS,
  selectConfigurationRows,
  useRowSelector,
  type ConfigurationRows,
} from '@/store';

/** Returns the rows that `buildDisplayTable` needs. The result changes only when one of them does. */
export function useConfigurationRows(): ConfigurationRows {
  return useRowSelector(CONFIGURATION_COLLECTIONS, selectConfigurationRows, (left, right) =>
    CONFIGURATION_COLLECTIONS.every((collection) =>
      shallowEqual(left[collection], right[collection]),
    ),
  );
}
