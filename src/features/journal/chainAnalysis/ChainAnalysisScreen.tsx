import { useState, type ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { ErrorState, Skeleton } from '@/components/ui';
import { useToday, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useDraftStore, type ChainAnalysisDraft } from '../drafts';
import { ChainAnalysisForm } from './ChainAnalysisForm';

/** Resumes the date's draft, or starts one from the route's `behavior`. */
export function ChainAnalysisScreen({ route }: ScreenProps<'ChainAnalysis'>): ReactElement {
  const { createId } = useServices();
  const today = useToday();
  const [newDraft] = useState<ChainAnalysisDraft>(() => ({
    kind: 'chainAnalysis',
    entryId: createId(),
    date: route.params?.date ?? today,
    step: 'behavior',
    answers: { behavior: route.params?.behavior },
  }));
  const draftStore = useDraftStore<ChainAnalysisDraft>(`chainAnalyses/${newDraft.date}`);

  if (draftStore.status === 'ready')
    return (
      <ChainAnalysisForm initialDraft={draftStore.value ?? newDraft} draftStore={draftStore} />
    );
  return (
    <StackScreen>
      {draftStore.status === 'failed' ? (
        <ErrorState onRetry={draftStore.retry} />
      ) : (
        <Skeleton cardHeights={[280]} />
      )}
    </StackScreen>
  );
}
