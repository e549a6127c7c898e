export { buildRaiseEdits, buildRaiseUndoEdits, type RatingRaise } from './ratingRaises';
export { listTargetSubjects, type RightNowSubject } from './subjects';
export {
  suggestSkills,
  type RightNowOption,
  type RightNowRequest,
  type RightNowRule,
} from './suggestSkills';
