import { ENTRY_ACCESS_LEVELS, ENTRY_COLLECTIONS, getEntryAccess } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { HStack, Icon, Text } from '@/components/ui';
import { useRefresh } from '@/hooks';
import { selectRow, useAppSelector } from '@/store';
import { spacing } from '@/theme';
import { useUnconfirmedChanges } from './changes/unconfirmedChanges';
import { joinProviderNames } from './grantText';
import { useGrants } from './useGrants';

/** Today opens with the app, whose own pull already includes the grants. */
const REFRESHED_COLLECTIONS = {
  card: [],
  journal: ['shareGrants'],
  assessments: ['shareGrants'],
} as const;

interface SharedWithNoticeProps {
  scope: 'card' | 'journal' | 'assessments';
  date: string;
  /** The id of a saved journal entry or assessment result. A card's id is its date. */
  entryId?: string;
}

/** Returns no sentence if nobody else can see the entry. */
function useAccessSentences({ scope, date, entryId = date }: SharedWithNoticeProps): string[] {
  const { t } = useTranslation('sharing', { keyPrefix: 'notice' });
  const collection = ENTRY_COLLECTIONS[scope];
  const subject = t(`subjects.${scope}`);
  const changes = useUnconfirmedChanges().filter(({ settingNames }) =>
    settingNames.some((name) => name !== 'live' && ENTRY_COLLECTIONS[name] === collection),
  );
  const grants = useGrants().filter(
    (grant) => !changes.some(({ providerId }) => providerId === grant.providerId),
  );
  const accessLevels = useAppSelector((state) => {
    const row = selectRow(state, collection, entryId);
    return grants.map((grant) => getEntryAccess(grant, { scope, date, row }));
  }, shallowEqual);

  const sentences: string[] = ENTRY_ACCESS_LEVELS.flatMap((access) => {
    const matchingGrants = grants.filter((_, index) => accessLevels[index] === access);
    if (matchingGrants.length === 0) return [];
    return t(access, { subject, names: joinProviderNames(matchingGrants) });
  });
  if (changes.length > 0)
    sentences.push(t('unconfirmed', { subject, names: joinProviderNames(changes) }));
  return sentences;
}

/** Says who can see an entry. */
export function SharedWithNotice(props: SharedWithNoticeProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'notice' });
  const sentences = useAccessSentences(props);
  const isPrivate = sentences.length === 0;
  useRefresh(REFRESHED_COLLECTIONS[props.scope]);

  return (
    <HStack gap="sm" style={{ paddingHorizontal: spacing.xs }}>
      <Icon name={isPrivate ? 'lock-closed-outline' : 'eye-outline'} size={16} tone="secondary" />
      <Text variant="caption" tone="secondary">
        {isPrivate ? t('private', { subject: t(`subjects.${props.scope}`) }) : sentences.join(' ')}
      </Text>
    </HStack>
  );
}
