import { buildLinkItem, type ChainLink } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, HStack } from '@/components/ui';
import { SkillPickerSheet } from '@/features/skillRating';
import { spacing } from '@/theme';
import { AnswerText } from '../blocks/AnswerText';
import { TimelineRow } from '../blocks/TimelineRow';
import type { LinksFieldProps } from './FieldProps';

/** Draws the links as a chain, where each can take a skill from the library. */
export function LinkSkillsField({ step, links, updateLink }: LinksFieldProps): ReactElement | null {
  const writtenLinks = links.filter(({ text }) => text.trim() !== '');
  if (writtenLinks.length === 0) return null;
  return (
    <Card style={{ gap: 0 }}>
      {writtenLinks.map((link, index) => {
        const item = buildLinkItem(step, { ...link, skill: null });
        return (
          <TimelineRow key={link.id} item={item} isLast={index === writtenLinks.length - 1}>
            <AnswerText item={item} />
            <SkillChip
              skill={link.skill}
              number={index + 1}
              onChange={(skill) => updateLink(link.id, { skill })}
            />
          </TimelineRow>
        );
      })}
    </Card>
  );
}

interface SkillChipProps {
  skill: ChainLink['skill'];
  number: number;
  onChange: (skill: ChainLink['skill']) => void;
}

function SkillChip({ skill, number, onChange }: SkillChipProps): ReactElement {
  const { t } = useTranslation('worksheets');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <HStack style={{ paddingTop: spacing.sm, paddingBottom: spacing.xs }}>
      {skill ? (
        <Chip
          isSelected
          tone="success"
          icon="close"
          label={skill.name}
          aria-label={t('links.removeSkill', { name: skill.name, number })}
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip
          icon="git-branch-outline"
          label={t('links.addSkill')}
          aria-label={t('links.chooseSkill', { number })}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <SkillPickerSheet
          onSelect={({ id, name }) => {
            setIsPicking(false);
            onChange({ id, name });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </HStack>
  );
}
