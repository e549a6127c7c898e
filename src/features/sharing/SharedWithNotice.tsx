import { isCoveredByGrant, type ShareScope } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HStack, Icon, Text } from '@/components/ui';
import { spacing } from '@/theme';
import { getAccessMode, joinProviderNames } from './grantText';
import { useGrants } from './useGrants';

const SENTENCE_ORDER = ['live', 'notLive', 'pending', 'paused'] as const;

/** Says who can see a row of `scope` that is dated `date`. */
export function SharedWithNotice({
  scope,
  date,
}: {
  scope: ShareScope;
  date: string;
}): ReactElement {
  const { t } = useTranslation('sharing');
  const grants = useGrants().filter((grant) => isCoveredByGrant(grant, scope, date));
  const sentences = SENTENCE_ORDER.flatMap((mode) => {
    const grantsInMode = grants.filter((grant) => getAccessMode(grant) === mode);
    if (grantsInMode.length === 0) return [];
    return [t(`notice.${mode}`, { names: joinProviderNames(grantsInMode) })];
  });
  const isPrivate = sentences.length === 0;

  return (
    <HStack gap="sm" style={{ paddingHorizontal: spacing.xs }}>
      <Icon name={isPrivate ? 'lock-closed-outline' : 'eye-outline'} size={16} tone="secondary" />
      <Text variant="caption" tone="secondary">
        {isPrivate ? t('notice.private') : sentences.join(' ')}
      </Text>
    </HStack>
  );
}
