import { useState, type ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { useToday, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useJournalDraft, type ChainAnalysisDraft } from '../drafts';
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
  const storedDraft = useJournalDraft<ChainAnalysisDraft>(`chainAnalyses/${newDraft.date}`);

  if (storedDraft.status === 'ready')
    return (
      <ChainAnalysisForm initialDraft={storedDraft.value ?? newDraft} storedDraft={storedDraft} />
    );
  return (
    <StackScreen>
      <LoadState load={storedDraft} />
    </StackScreen>
  );
}
