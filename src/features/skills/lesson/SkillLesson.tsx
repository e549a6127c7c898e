import type { BuiltInSkill, CustomSkill, SkillStep } from '@midpath/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Disclosure, Notice, RowGroup, Text, TextButton } from '@/components/ui';
import { LESSON_PICTURES } from '@content/lessons';
import { EmotionGuideRow } from '../guides/GuideRows';
import { PictureCard } from '../picture/PictureCard';
import { BulletList } from './BulletList';
import { StepList } from './StepList';

const EMOTION_GUIDE_SKILL_IDS = ['naming-emotions', 'check-the-facts', 'opposite-action'];

function Paragraphs({ text }: { text: string }): ReactElement[] {
  return text.split(/\n{2,}/).map((paragraph, index) => <Text key={index}>{paragraph}</Text>);
}

function StepsCard({ steps }: { steps: SkillStep[] }): ReactElement {
  const { t } = useTranslation('skills');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card
      title={t('detail.steps')}
      accessory={
        <TextButton
          label={t(isExpanded ? 'detail.lessDetail' : 'detail.moreDetail')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      <StepList steps={isExpanded ? steps : steps.map((step) => ({ ...step, text: step.cue }))} />
    </Card>
  );
}

export const BuiltInSkillLesson = memo(function BuiltInSkillLesson({
  skill,
}: {
  skill: BuiltInSkill;
}): ReactElement {
  const { t } = useTranslation('skills');
  const picture = LESSON_PICTURES[skill.id];
  return (
    <>
      {picture && <PictureCard picture={picture} />}
      {skill.caution !== null && (
        <Notice
          isStatic
          isCompact
          tone="accent"
          icon="alert-circle-outline"
          title={t('detail.caution')}
          message={skill.caution}
        />
      )}
      <StepsCard steps={skill.steps} />
      <RowGroup>
        {EMOTION_GUIDE_SKILL_IDS.includes(skill.id) && <EmotionGuideRow />}
        <Disclosure title={t('detail.whenToUse')}>
          <Text font="medium">{skill.summary}</Text>
          <BulletList items={skill.whenToUse} />
        </Disclosure>
        <Disclosure title={t('detail.explanation')}>
          <Paragraphs text={skill.explanation} />
        </Disclosure>
        <Disclosure title={t('detail.example')}>
          <Text>{skill.example}</Text>
        </Disclosure>
        <Disclosure title={t('detail.practiceIdeas')}>
          <BulletList items={skill.practiceIdeas} />
        </Disclosure>
      </RowGroup>
    </>
  );
});

export function CustomSkillLesson({ skill }: { skill: CustomSkill }): ReactElement {
  const { t } = useTranslation('skills');
  const { explanation, practiceIdeas } = skill;
  return (
    <>
      {explanation !== '' && (
        <Card title={t('detail.ownExplanation')}>
          <Paragraphs text={explanation} />
        </Card>
      )}
      {practiceIdeas.length > 0 && (
        <Card title={t('detail.practiceIdeas')}>
          <BulletList items={practiceIdeas} />
        </Card>
      )}
    </>
  );
}
