export {
  buildAgenda,
  MEDICATION_ACTIVITY_ID,
  type Agenda,
  type AgendaInput,
  type AgendaLine,
  type WeekSuccesses,
} from './buildAgenda';
export { MAX_TOPIC_TEXT_LENGTH, sessionTopicSchema, type SessionTopic } from './schemas';
export {
  AGENDA_RANKS,
  listTargetLines,
  MIN_LISTED_RATINGS,
  type AgendaRank,
  type AgendaTargetLine,
  type WeekFigures,
} from './targetLines';
export { buildTopicFields, getTopicId, type TopicSource } from './topics';
export { findUpcomingSession } from './upcomingSession';
