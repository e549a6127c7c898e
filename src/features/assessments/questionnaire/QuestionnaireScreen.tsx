import { buildAssessmentResponse, buildCreateEdit } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '@/components/layout';
import { LoadState } from '@/components/states';
import { useAppNavigation, useRequest, useSaveEdits, useToday, type ScreenProps } from '@/hooks';
import { useServices } from '@/services';
import { useAccount, useRows } from '@/store';
import { getAssessment } from '@content/assessmentCatalogue';
import { useAssessmentDraft } from '../useAssessmentDraft';
import { Introduction } from './Introduction';
import { QuestionSteps } from './QuestionSteps';

export function QuestionnaireScreen({ route }: ScreenProps<'Questionnaire'>): ReactElement {
  const { assessmentId, assignmentId } = route.params;
  const navigation = useAppNavigation();
  const account = useAccount();
  const { createId } = useServices();
  const saveEdits = useSaveEdits();
  const today = useToday();
  const assessment = getAssessment(assessmentId);
  const assignment = useRows('assessmentAssignments').find(({ id }) => id === assignmentId);
  const {
    value: draft,
    setValue: setDraft,
    expiredStartDate,
    ...load
  } = useAssessmentDraft(assessmentId);
  const [responseId] = useState(() => createId());
  const [hasStarted, setHasStarted] = useState(false);
  const answers = draft?.answers ?? [];

  const submission = useRequest(async () => {
    const response = buildAssessmentResponse(assessment, {
      answers,
      assignment,
      date: today,
      completedAt: account.getServerNow(),
    });
    if (!(await saveEdits([buildCreateEdit('assessmentResponses', responseId, response)]))) return;
    navigation.replace('AssessmentResult', { responseId });
    await setDraft(undefined);
  });

  function startWithoutDraft(): void {
    void setDraft(undefined);
    setHasStarted(true);
  }

  if (load.status !== 'ready') {
    return (
      <StackScreen>
        <LoadState load={load} />
      </StackScreen>
    );
  }

  // A draft can also expire while its questions are open in the background.
  if (!hasStarted || expiredStartDate !== null) {
    return (
      <Introduction
        assessment={assessment}
        assignment={assignment}
        draft={draft}
        expiredStartDate={expiredStartDate}
        onResume={() => setHasStarted(true)}
        onStart={startWithoutDraft}
      />
    );
  }

  return (
    <QuestionSteps
      assessment={assessment}
      answers={answers}
      isSubmitting={submission.isPending}
      onChange={(nextAnswers) =>
        setDraft({ startDate: draft?.startDate ?? today, answers: nextAnswers })
      }
      onSubmit={() => submission.run()}
    />
  );
}
