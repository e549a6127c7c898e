export {
  buildHomeworkCompletionEdits,
  buildHomeworkEdit,
  buildHomeworkMoveEdits,
  findNextHomework,
  getDefaultDueDate,
  getHomeworkRange,
  getMaxDueDate,
  listCompletedHomework,
  listOpenHomework,
} from './schedule';
export {
  HOMEWORK_KINDS,
  homeworkFormSchema,
  homeworkItemSchema,
  MAX_HOMEWORK_TITLE_LENGTH,
  type HomeworkFormValues,
  type HomeworkItem,
} from './schemas';
