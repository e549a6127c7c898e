import { shallowEqual } from 'react-redux';
import {
  CONFIGURATION_COLLECTIONS,
  selectConfigurationRows,
  useAppSelector,
  type ConfigurationRows,
} from '@/store';

/** Returns the rows that `buildDisplayTable` needs. The result changes only when one of them does. */
export function useConfigurationRows(): ConfigurationRows {
  return useAppSelector(selectConfigurationRows, (left, right) =>
    CONFIGURATION_COLLECTIONS.every((collection) =>
      shallowEqual(left[collection], right[collection]),
    ),
  );
}
