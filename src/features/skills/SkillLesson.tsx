import type { BuiltInSkill, CustomSkill, SkillStep } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Artwork, Card, HStack, Icon, Notice, Separated, Text, VStack } from '@/components/ui';
import { createStyleHook, ON_ARTWORK_COLOR, radii, sizes } from '@/theme';
import { MODULE_APPEARANCES } from './moduleAppearances';

function BulletCard({ title, items }: { title: string; items: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title}>
      {items.map((item, index) => (
        <HStack key={index} align="flex-start" gap="md">
          <Text aria-hidden font="bold" tone="success" style={styles.bullet}>
            •
          </Text>
          <Text>{item}</Text>
        </HStack>
      ))}
    </Card>
  );
}

function StepsCard({ steps }: { steps: SkillStep[] }): ReactElement {
  const { t } = useTranslation('skills');
  const styles = useStyles();
  return (
    <Card title={t('detail.steps')}>
      <Separated>
        {steps.map(({ marker, title, text }) => (
          <HStack key={title} accessible align="flex-start" gap="md">
            <VStack align="center" justify="center" style={styles.marker}>
              <Text font="bold" tone="success" maxScale={1.2}>
                {marker}
              </Text>
            </VStack>
            <VStack fill gap="xs">
              <Text font="semibold">{title}</Text>
              <Text tone="secondary">{text}</Text>
            </VStack>
          </HStack>
        ))}
      </Separated>
    </Card>
  );
}

function ExplanationCard({ explanation }: { explanation: string }): ReactElement {
  const { t } = useTranslation('skills');
  return (
    <Card title={t('detail.explanation')}>
      {explanation.split(/\n{2,}/).map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </Card>
  );
}

function ExampleCard({ skill }: { skill: BuiltInSkill }): ReactElement {
  const { t } = useTranslation('skills');
  const { icon, palette } = MODULE_APPEARANCES[skill.module];
  return (
    <Card>
      <HStack gap="sm">
        <Artwork size={sizes.button} palette={palette}>
          <Icon name={icon} color={ON_ARTWORK_COLOR} />
        </Artwork>
        <Text variant="quote" role="heading">
          {t('detail.example')}
        </Text>
      </HStack>
      <Text>{skill.example}</Text>
    </Card>
  );
}

export function BuiltInSkillLesson({ skill }: { skill: BuiltInSkill }): ReactElement {
  const { t } = useTranslation('skills');
  return (
    <>
      <BulletCard title={t('detail.whenToUse')} items={skill.whenToUse} />
      {skill.caution !== null && (
        <Notice
          tone="accent"
          icon="alert-circle-outline"
          title={t('detail.caution')}
          message={skill.caution}
        />
      )}
      <StepsCard steps={skill.steps} />
      <ExampleCard skill={skill} />
      <ExplanationCard explanation={skill.explanation} />
      <BulletCard title={t('detail.practiceIdeas')} items={skill.practiceIdeas} />
    </>
  );
}

export function CustomSkillLesson({ skill }: { skill: CustomSkill }): ReactElement {
  const { t } = useTranslation('skills');
  const { explanation, practiceIdeas } = skill;
  return (
    <>
      {explanation !== '' && <ExplanationCard explanation={explanation} />}
      {practiceIdeas.length > 0 && (
        <BulletCard title={t('detail.practiceIdeas')} items={practiceIdeas} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bullet: { flexShrink: 0 },
  marker: {
    width: sizes.chip,
    height: sizes.chip,
    borderRadius: radii.pill,
    backgroundColor: colors.success.tint,
  },
}));
