import {
  ALL_DATES,
  isLiveRow,
  listOpenAssignments,
  type AssessmentId,
  type AssessmentResponse,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { usePaidFeature, useToday } from '@/hooks';
import { useRows, useRowsInRange } from '@/store';
import { useUnconfirmedChange } from './changes/unconfirmedChanges';
import { WidenAccessDialog } from './changes/WidenAccessDialog';
import { SharedWithNotice } from './SharedWithNotice';
import { useGrants, type GrantWithState } from './useGrants';

const COLLECTIONS = ['assessmentResponses'] as const;

function ShareOffer({ grant }: { grant: GrantWithState }): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'assignment' });
  const { runIfUnlocked } = usePaidFeature('sharing');
  const change = useUnconfirmedChange(grant.providerId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {!change?.settingNames.includes('assessments') && (
        <Notice
          tone="accent"
          icon="eye-off-outline"
          title={t('title', { name: grant.providerName })}
          message={t('message')}
          actions={[
            { label: t('share'), onPress: () => runIfUnlocked(() => setIsConfirming(true)) },
          ]}
        />
      )}
      {isConfirming && (
        <WidenAccessDialog
          grant={grant}
          name="assessments"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface AssessmentSharingNoticeProps {
  assessmentId: AssessmentId;
  /** Undefined before the questionnaire is completed. */
  response?: AssessmentResponse;
}

/** Says who can see a result, and offers to share it with each provider who asked for it and cannot. */
export function AssessmentSharingNotice({
  assessmentId,
  response,
}: AssessmentSharingNoticeProps): ReactElement {
  const today = useToday();
  const grants = useGrants();
  const completedAt = response?.completedAt ?? Infinity;
  const assignments = useRows('assessmentAssignments').filter(
    (assignment) => assignment.assessmentId === assessmentId && assignment.createdAt <= completedAt,
  );
  const { rows, status } = useRowsInRange(COLLECTIONS, ALL_DATES);
  const earlierResponses = rows.assessmentResponses.filter(
    (row) => isLiveRow(row) && row.completedAt < completedAt,
  );
  const requests =
    status === 'loading' ? [] : listOpenAssignments(assignments, earlierResponses, grants);
  const grantsWithoutAccess = grants.filter(
    (grant) =>
      !grant.scopes.assessments &&
      requests.some(({ providerId }) => providerId === grant.providerId),
  );

  return (
    <>
      {grantsWithoutAccess.map((grant) => (
        <ShareOffer key={grant.id} grant={grant} />
      ))}
      <SharedWithNotice scope="assessments" date={response?.date ?? today} entryId={response?.id} />
    </>
  );
}
