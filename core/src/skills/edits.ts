import { MAX_CARD_SECTION_ITEM_COUNT, type CardSkill } from '../card/schemas';
import { buildCreateEdit, buildUpdateEdit, type RowEdit } from '../rows/edits';
import { getNextOrder } from '../rows/row';
import type { CustomSkill } from './schemas';

export type CustomSkillDetails = Pick<
  CustomSkill,
  'name' | 'module' | 'explanation' | 'practiceIdeas'
>;

export function isCardSectionFull(rows: readonly { active: boolean }[]): boolean {
  return rows.filter((row) => row.active).length >= MAX_CARD_SECTION_ITEM_COUNT;
}

/** Puts `skillId` at the end of the card, whether or not it has been there before. */
export function buildCardSkillAddEdit(skillId: string, cardSkills: readonly CardSkill[]): RowEdit {
  return buildCreateEdit('cardSkills', skillId, {
    skillId,
    active: true,
    order: getNextOrder(cardSkills),
  });
}

function buildCardSkillRemoveEdits(skillId: string, cardSkills: readonly CardSkill[]): RowEdit[] {
  const row = cardSkills.find((cardSkill) => cardSkill.skillId === skillId);
  return row ? [buildUpdateEdit('cardSkills', row, { active: false })] : [];
}

/** Creates a custom skill, and puts it on the card unless the card is full. */
export function buildSkillCreateEdits(
  { id, ...fields }: CustomSkillDetails & Pick<CustomSkill, 'id' | 'ownerId'>,
  cardSkills: readonly CardSkill[],
): RowEdit[] {
  return [
    buildCreateEdit('skills', id, { ...fields, isCustom: true, archived: false }),
    ...(isCardSectionFull(cardSkills) ? [] : [buildCardSkillAddEdit(id, cardSkills)]),
  ];
}

/** Deleting a custom skill archives it, so that past cards can still show it. */
export function buildSkillArchiveEdits(
  skill: CustomSkill,
  cardSkills: readonly CardSkill[],
): RowEdit[] {
  return [
    buildUpdateEdit('skills', skill, { archived: true }),
    ...buildCardSkillRemoveEdits(skill.id, cardSkills),
  ];
}
