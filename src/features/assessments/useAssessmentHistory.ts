import {
  ALL_DATES,
  isLiveRow,
  listOpenAssignments,
  type AssessmentAssignment,
  type AssessmentResponse,
} from '@midpath/core';
import { useMemo } from 'react';
import { useRows, useRowsInRange, type Load } from '@/store';

const COLLECTIONS = ['assessmentResponses'] as const;

interface AssessmentHistory extends Load {
  /** Latest first. */
  responses: AssessmentResponse[];
  /** Empty until the stored responses are loaded, because any of them can complete an assignment. */
  openAssignments: AssessmentAssignment[];
}

/** An assignment from before `range` counts as open, even if an earlier response completed it. */
export function useAssessmentHistory(range = ALL_DATES): AssessmentHistory {
  const { rows, status, retry } = useRowsInRange(COLLECTIONS, range);
  const assignments = useRows('assessmentAssignments');
  const grants = useRows('shareGrants');
  const responses = useMemo(
    () =>
      rows.assessmentResponses
        .filter(isLiveRow)
        .sort((left, right) => right.completedAt - left.completedAt),
    [rows],
  );
  const isLoaded = status === 'ready' || status === 'restoring';
  const openAssignments = isLoaded ? listOpenAssignments(assignments, responses, grants) : [];
  return { responses, openAssignments, status, retry };
}
