import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, HStack, ListRow, RowGroup } from '@/components/ui';
import { NewChainSheet, WorksheetsRow } from '@/features/worksheets';
import { useAppNavigation, useToday } from '@/hooks';
import { useServices } from '@/services';
import { CATEGORY_APPEARANCES } from '../categoryAppearances';

interface NewEntryActions {
  startEntry: () => void;
  startChain: () => void;
  chainSheet: ReactNode;
}

function useNewEntryActions(): NewEntryActions {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const date = useToday();
  const [isStartingChain, setIsStartingChain] = useState(false);
  return {
    startEntry: () => navigation.navigate('JournalEditor', { entryId: createId(), date }),
    startChain: () => setIsStartingChain(true),
    chainSheet: isStartingChain && <NewChainSheet onClose={() => setIsStartingChain(false)} />,
  };
}

export const NewEntryButtons = memo(function NewEntryButtons(): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const { startEntry, startChain, chainSheet } = useNewEntryActions();
  const buttonProps = { isCompact: true, style: { flexGrow: 1 } };
  return (
    <HStack wrap gap="sm">
      <Button {...buttonProps} icon="create-outline" label={t('newEntry')} onPress={startEntry} />
      <HStack gap="sm" style={{ flexGrow: 1 }}>
        <Button
          {...buttonProps}
          variant="card"
          label={t('start.worksheet')}
          aria-label={t('start.worksheetLabel')}
          onPress={() => navigation.navigate('Worksheets')}
        />
        <Button
          {...buttonProps}
          variant="card"
          label={t('start.chain')}
          aria-label={t('start.chainLabel')}
          onPress={startChain}
        />
      </HStack>
      {chainSheet}
    </HStack>
  );
});

export function FirstEntryPrompt(): ReactElement {
  const { t } = useTranslation(['journal', 'worksheets']);
  const { startEntry, startChain, chainSheet } = useNewEntryActions();
  return (
    <>
      <EmptyState
        icon="book-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('newEntry'), icon: 'create-outline', onPress: startEntry }}
      />
      <RowGroup>
        <WorksheetsRow />
        <ListRow
          {...CATEGORY_APPEARANCES.chain}
          title={t('categories.chain')}
          subtitle={t('worksheets:chain.summary')}
          onPress={startChain}
        />
      </RowGroup>
      {chainSheet}
    </>
  );
}
