import { CHAIN_WORKSHEET_ID, type Worksheet } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { useAppNavigation } from '@/hooks';
import { WORKSHEETS } from '@content/worksheets';
import { NewChainSheet } from './chain/NewChainSheet';
import { WorksheetGroup, WorksheetList } from './WorksheetList';

export function WorksheetsScreen(): ReactElement {
  const { t } = useTranslation('worksheets');
  const navigation = useAppNavigation();
  const [isStartingChain, setIsStartingChain] = useState(false);

  function openWorksheet({ id }: Worksheet): void {
    if (id === CHAIN_WORKSHEET_ID) setIsStartingChain(true);
    else navigation.navigate('Worksheet', { worksheetId: id });
  }

  return (
    <StackScreen overline={t('library.overline')} title={t('library.title')}>
      <WorksheetList onSelect={openWorksheet} />
      <WorksheetGroup
        title={t('library.analyses')}
        worksheets={WORKSHEETS.filter(({ skillIds }) => skillIds.length === 0)}
        onSelect={openWorksheet}
      />
      {isStartingChain && <NewChainSheet onClose={() => setIsStartingChain(false)} />}
    </StackScreen>
  );
}
