export { SkillPickerSheet } from './SkillPickerSheet';
export { SkillRatingSheet } from './SkillRatingSheet';
export { UsedSkillButton } from './UsedSkillButton';
