import {
  ALL_DATES,
  assembleCards,
  buildAccountExport,
  CARD_COLLECTIONS,
  DATED_COLLECTIONS,
  type AccountRows,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Artwork, Button, Icon, Notice, OptionRow, VStack } from '@/components/ui';
import { useCardTableBuilder, useRequest, useToday } from '@/hooks';
import { useServices } from '@/services';
import type { TextDocument } from '@/services/documents/Documents';
import { useAccount, useAppSelector, useAppStore } from '@/store';
import { areRowsRestored } from '@/sync';
import { ON_ARTWORK_COLOR } from '@/theme';
import { buildCardsCsv } from './buildCardsCsv';
import { selectAccountRows } from './selectAccountRows';

const FORMATS = ['json', 'csv'] as const;
const COLLECTIONS_BY_FORMAT = { json: DATED_COLLECTIONS, csv: CARD_COLLECTIONS };

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation('dataExport');
  const { documents } = useServices();
  const account = useAccount();
  const store = useAppStore();
  const today = useToday();
  const buildTable = useCardTableBuilder();
  const [format, setFormat] = useState<TextDocument['format']>('json');
  const collections = COLLECTIONS_BY_FORMAT[format];
  const isRestored = useAppSelector((state) =>
    areRowsRestored(state.account, collections, ALL_DATES),
  );

  function serializeRows(rows: AccountRows): string {
    if (format === 'json')
      return JSON.stringify(buildAccountExport(rows, account.getServerNow()), null, 2);
    const cards = assembleCards(rows);
    const dates = cards.map(({ date }) => date);
    return buildCardsCsv(buildTable(cards, dates));
  }

  const exportRequest = useRequest(async () => {
    await account.loadRowsInRange(collections, ALL_DATES);
    const content = serializeRows(selectAccountRows(store.getState().account));
    await documents.shareTextFile({ baseName: `midpath-${today}`, format, content });
  });

  return (
    <StackScreen
      title={t('data.title')}
      subtitle={t('data.subtitle')}
      footer={
        <>
          {!isRestored && <Notice icon="cloud-download-outline" message={t('restoring')} />}
          {exportRequest.error && <Notice tone="danger" message={t('failed')} />}
          <Button
            icon="share-outline"
            label={t(`data.${format}.action`)}
            disabled={!isRestored}
            isLoading={exportRequest.isPending}
            onPress={() => exportRequest.run()}
          />
        </>
      }
    >
      <VStack align="center">
        <Artwork size={148} palette="meadow">
          <Icon name="download-outline" size={40} color={ON_ARTWORK_COLOR} />
        </Artwork>
      </VStack>
      <VStack role="radiogroup" aria-label={t('data.format')} gap="md">
        {FORMATS.map((option) => (
          <OptionRow
            key={option}
            isCard
            label={t(`data.${option}.label`)}
            description={t(`data.${option}.description`)}
            isSelected={option === format}
            onPress={() => setFormat(option)}
          />
        ))}
      </VStack>
      <Notice tone="neutral" icon="lock-open-outline" message={t('privacy')} />
    </StackScreen>
  );
}
