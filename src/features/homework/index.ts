export { HomeworkSection } from './HomeworkSection';
export { NextHomeworkRow } from './NextHomeworkRow';
export { SetHomeworkButton } from './SetHomeworkButton';
