import {
  buildCreateEdit,
  createSeededRandom,
  drawQuizQuestions,
  getLocalDate,
  scoreQuiz,
  type DrawnQuestion,
  type SkillModule,
} from '@midpath/core';
import { useState } from 'react';
import { useSaveEdits } from '@/hooks';
import { useServices } from '@/services';
import { useAccount } from '@/store';
import { QUIZ_QUESTIONS } from '@content/quiz';

interface AttemptInProgress {
  questions: DrawnQuestion[];
  answers: number[];
  /** Answers the next question. The last answer stores the attempt. */
  submitAnswer: (optionIndex: number) => void;
}

export function useQuizAttempt(module: SkillModule): AttemptInProgress {
  const { clock, createId } = useServices();
  const account = useAccount();
  const saveEdits = useSaveEdits();
  const [attemptId] = useState(createId);
  const [questions] = useState(() =>
    drawQuizQuestions(QUIZ_QUESTIONS, module, createSeededRandom(attemptId)),
  );
  const [answers, setAnswers] = useState<number[]>([]);

  function submitAnswer(optionIndex: number): void {
    const nextAnswers = [...answers, optionIndex];
    setAnswers(nextAnswers);
    if (nextAnswers.length < questions.length) return;

    const takenAt = account.getServerNow();
    void saveEdits([
      buildCreateEdit('quizAttempts', attemptId, {
        module,
        takenAt,
        date: getLocalDate(new Date(takenAt), clock.getTimeZone()),
        questionIds: questions.map(({ id }) => id),
        answers: nextAnswers,
        score: scoreQuiz(questions, nextAnswers),
      }),
    ]);
  }

  return { questions, answers, submitAnswer };
}
