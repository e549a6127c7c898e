export { BringToSessionButton } from './BringToSessionButton';
export { TopicRow } from './TopicRow';
export { TopicSheet } from './TopicSheet';
export { selectTopics, useTopics } from './useTopics';
