import { scoreQuiz } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';
import { useLeaveGuard, type ScreenProps } from '@/hooks';
import { QuestionStep } from './QuestionStep';
import { QuizResult } from './QuizResult';
import { useQuizAttempt } from './useQuizAttempt';

export function QuizAttemptScreen({ route }: ScreenProps<'QuizAttempt'>): ReactElement {
  const { t } = useTranslation('quiz');
  const { module } = route.params;
  const { questions, answers, submitAnswer } = useQuizAttempt(module);
  const [questionIndex, setQuestionIndex] = useState(0);
  const isPartlyAnswered = answers.length > 0 && answers.length < questions.length;
  const blocked = useLeaveGuard(isPartlyAnswered);

  const question = questions[questionIndex];
  if (!question) {
    const questionIds = questions.map(({ id }) => id);
    const score = scoreQuiz(questions, answers);
    return <QuizResult attempt={{ module, questionIds, answers, score }} />;
  }

  return (
    <>
      <QuestionStep
        key={question.id}
        question={question}
        questionNumber={questionIndex + 1}
        isAnswered={questionIndex < answers.length}
        onAnswer={submitAnswer}
        onNext={() => setQuestionIndex(questionIndex + 1)}
      />
      {blocked && (
        <ConfirmDialog
          title={t('leave.title')}
          message={t('leave.message')}
          confirmLabel={t('leave.confirm')}
          tone="neutral"
          onConfirm={blocked.resumeNavigation}
          closeLabel={t('leave.cancel')}
          onClose={blocked.cancelNavigation}
        />
      )}
    </>
  );
}
