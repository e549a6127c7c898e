import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  CORNER_ARTWORK_CLEARANCE,
  CornerArtwork,
  Text,
  Title,
  VStack,
} from '@/components/ui';
import { getSerifWordCount } from '@/features/skills';
import type { Suggestion } from './useBuildSuggestion';

interface LeadSuggestionCardProps {
  suggestion: Suggestion;
  /** How often the skill has helped, if it has. */
  record: string | undefined;
  onStart: () => void;
}

export function LeadSuggestionCard({
  suggestion,
  record,
  onStart,
}: LeadSuggestionCardProps): ReactElement {
  const { t } = useTranslation('rightNow');
  const { title, skillName, hint, minuteCount } = suggestion;
  const duration = minuteCount !== undefined && t('suggestion.minutes', { count: minuteCount });
  const details = title.includes(skillName) ? [duration, hint] : [skillName, duration];
  return (
    <Card>
      <CornerArtwork />
      <VStack align="flex-start" gap="xs" style={{ marginRight: CORNER_ARTWORK_CLEARANCE }}>
        <Title variant="subtitle" serifWordCount={getSerifWordCount(title)}>
          {title}
        </Title>
        <Text variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </VStack>
      {record !== undefined && (
        <VStack align="flex-start">
          <Badge tone="success" label={record} />
        </VStack>
      )}
      <Button
        label={t('suggestion.start')}
        aria-label={t('suggestion.startLabel', { title })}
        onPress={onStart}
      />
    </Card>
  );
}
