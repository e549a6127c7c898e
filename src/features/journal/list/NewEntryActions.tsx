import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, HStack, ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation, useToday } from '@/hooks';
import { useServices } from '@/services';

function useNewEntryActions(): { startEntry: () => void; startChainAnalysis: () => void } {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const date = useToday();
  return {
    startEntry: () => navigation.navigate('JournalEditor', { entryId: createId(), date }),
    startChainAnalysis: () => navigation.navigate('ChainAnalysis', { date }),
  };
}

export function NewEntryButtons(): ReactElement {
  const { t } = useTranslation('journal');
  const { startEntry, startChainAnalysis } = useNewEntryActions();
  return (
    <HStack wrap gap="sm">
      <Button
        isCompact
        icon="create-outline"
        label={t('newEntry')}
        style={{ flexGrow: 1 }}
        onPress={startEntry}
      />
      <Button
        isCompact
        variant="card"
        icon="git-commit-outline"
        label={t('chain.title')}
        style={{ flexGrow: 1 }}
        onPress={startChainAnalysis}
      />
    </HStack>
  );
}

export function FirstEntryPrompt(): ReactElement {
  const { t } = useTranslation('journal');
  const { startEntry, startChainAnalysis } = useNewEntryActions();
  return (
    <>
      <EmptyState
        icon="book-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('newEntry'), icon: 'create-outline', onPress: startEntry }}
      />
      <RowGroup>
        <ListRow
          icon="git-commit-outline"
          tone="accent"
          title={t('chain.title')}
          subtitle={t('chain.summary')}
          onPress={startChainAnalysis}
        />
      </RowGroup>
    </>
  );
}
