import { listCoachingContacts } from '@midpath/core';
import type { ReactElement } from 'react';
import { CoachingCard } from './coaching/CoachingCard';
import { CrisisLineCard } from './lines/CrisisLineCard';
import { usePersonalContent } from './personalContent/usePersonalContent';

/** The crisis line, then the safety plan's therapist if it may be shown. It needs no account. */
export function CrisisContacts(): ReactElement {
  const { planItems } = usePersonalContent();
  return (
    <>
      <CrisisLineCard />
      {listCoachingContacts(planItems).map((coach) => (
        <CoachingCard key={coach.id} coach={coach} />
      ))}
    </>
  );
}
