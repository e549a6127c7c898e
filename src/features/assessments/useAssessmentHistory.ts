import {
  addDays,
  ALL_DATES,
  isLiveRow,
  listOpenAssignments,
  type AssessmentAssignment,
  type AssessmentResponse,
} from '@midpath/core';
import { useMemo } from 'react';
import { useToday } from '@/hooks';
import { useRows, useRowsInRange, type Load } from '@/store';

const COLLECTIONS = ['assessmentResponses'] as const;
const RECENT_DAY_COUNT = 90;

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

/** Returns the open assignments of the last 90 days, without loading the whole history. */
export function useRecentAssignments(): AssessmentAssignment[] {
  const startDate = addDays(useToday(), -RECENT_DAY_COUNT);
  // A response's local date can be the day before its assignment's UTC date.
  const { openAssignments } = useAssessmentHistory({
    ...ALL_DATES,
    startDate: addDays(startDate, -1),
  });
  return openAssignments.filter(({ createdAt }) => createdAt >= Date.parse(startDate));
}
