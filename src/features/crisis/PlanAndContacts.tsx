import type { ReactElement } from 'react';
import { RowGroup } from '@/components/ui';
import { CrisisContacts } from './CrisisContacts';
import { usePersonalContent } from './personalContent/usePersonalContent';
import { SafetyPlanRow } from './safetyPlan/SafetyPlanRow';

/** Leads with the safety plan if there is one, and otherwise with someone to call. */
export function PlanAndContacts(): ReactElement {
  const { planItems, canEdit } = usePersonalContent();
  const hasPlan = planItems.length > 0;
  const planRow = (
    <RowGroup>
      <SafetyPlanRow hasPlan={hasPlan} />
    </RowGroup>
  );
  return (
    <>
      {hasPlan && planRow}
      <CrisisContacts />
      {!hasPlan && canEdit && planRow}
    </>
  );
}
