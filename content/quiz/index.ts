export const QUIZ_QUESTIONS: { id: string }[] = [];
