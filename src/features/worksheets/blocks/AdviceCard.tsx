import type { AdviceSection } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  HStack,
  IconBadge,
  ListRow,
  RowGroup,
  Text,
  VStack,
  type IconName,
} from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { listSkillWorksheets } from '@content/worksheets';

/** A tip or, with a skill, a recommendation that leads to its worksheet and lesson. */
export function AdviceCard({
  block: { icon, title, text, skillId },
}: {
  block: AdviceSection;
}): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  if (!skillId) {
    return (
      <RowGroup>
        <ListRow icon={icon as IconName} title={title} subtitle={text} />
      </RowGroup>
    );
  }

  const [worksheet] = listSkillWorksheets(skillId);
  return (
    <Card>
      <HStack gap="md">
        <IconBadge name={icon as IconName} tone="success" />
        <VStack fill>
          <Text variant="overline" tone="success">
            {t('result.nextSkill')}
          </Text>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
        </VStack>
      </HStack>
      <Text tone="secondary">{text}</Text>
      <HStack wrap gap="sm">
        {worksheet && (
          <Button
            isCompact
            variant="tinted"
            tone="success"
            label={t('result.openWorksheet')}
            style={{ flexGrow: 1 }}
            onPress={() => navigation.navigate('Worksheet', { worksheetId: worksheet.id })}
          />
        )}
        <Button
          isCompact
          variant="tinted"
          label={t('result.openLesson')}
          style={{ flexGrow: 1 }}
          onPress={() => navigation.navigate('SkillDetail', { skillId })}
        />
      </HStack>
    </Card>
  );
}
