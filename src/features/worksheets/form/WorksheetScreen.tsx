import { createWorksheetDraft } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useToday, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { findWorksheet } from '@content/worksheets';
import { useWorksheetDraft } from '../drafts';
import { EntryLoader } from '../EntryLoader';
import { UpdateRequiredScreen } from '../UpdateRequiredScreen';
import { WorksheetForm } from './WorksheetForm';

export function WorksheetScreen({ route }: ScreenProps<'Worksheet'>): ReactElement {
  const { worksheetId, subject } = route.params;
  const date = useToday();
  const [entryId] = useState(useServices().createId);
  const storedDraft = useWorksheetDraft('worksheets', worksheetId, subject?.id);
  const worksheet = findWorksheet(worksheetId);
  // A later release can set homework for a worksheet that this one lacks.
  if (!worksheet) return <UpdateRequiredScreen />;

  return (
    <EntryLoader date={date} draftLoad={storedDraft}>
      <WorksheetForm
        worksheet={worksheet}
        initialDraft={createWorksheetDraft(worksheet, {
          entryId,
          subject,
          ...storedDraft.value,
          date,
        })}
        storedDraft={storedDraft}
      />
    </EntryLoader>
  );
}
