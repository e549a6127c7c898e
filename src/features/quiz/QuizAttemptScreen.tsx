import { scoreQuiz } from '@midpath/core';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/hooks';
import { QuestionStep } from './QuestionStep';
import { QuizResult } from './QuizResult';
import { useQuizAttempt } from './useQuizAttempt';

export function QuizAttemptScreen({ route }: ScreenProps<'QuizAttempt'>): ReactElement {
  const { t } = useTranslation('quiz');
  const navigation = useAppNavigation();
  const { module } = route.params;
  const { questions, answers, submitAnswer } = useQuizAttempt(module);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isPartlyAnswered = answers.length > 0 && answers.length < questions.length;
  usePreventRemove(isPartlyAnswered, ({ data }) => setLeaveAction(data.action));

  const question = questions[questionIndex];
  if (!question) return <QuizResult module={module} {...scoreQuiz(questions, answers)} />;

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
      {leaveAction && (
        <Dialog
          title={t('leave.title')}
          message={t('leave.message')}
          actions={[{ label: t('leave.confirm'), onPress: () => navigation.dispatch(leaveAction) }]}
          closeLabel={t('leave.cancel')}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </>
  );
}
