import { object } from 'yup';
import { localDateField } from '../rows/fields';

/** A journal entry, of the same id, that Crisis shows. `entryDate` tells which month to load. */
export const pinnedWorksheetSchema = object({ entryDate: localDateField });
