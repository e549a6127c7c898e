export { SkillRatingSheet } from './SkillRatingSheet';
