import {
  ALL_DATES,
  assembleCards,
  buildAccountExport,
  CARD_COLLECTIONS,
  COLLECTIONS,
  isDatedCollection,
  type CollectionName,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Artwork, Icon, Notice, OptionRow, VStack } from '@/components/ui';
import { useSystemPrompt, useToday } from '@/hooks';
import { useServices } from '@/services';
import type { TextDocument } from '@/services/documents/Documents';
import {
  buildDisplayTable,
  CONFIGURATION_COLLECTIONS,
  selectConfigurationRows,
  selectRowsInRange,
  useAccount,
  useAppSelector,
  useAppStore,
  type RootState,
} from '@/store';
import { areRowsRestored } from '@/sync';
import { ON_ARTWORK_COLOR } from '@/theme';
import { buildCardsCsv } from './buildCardsCsv';
import { ExportButton } from './ExportButton';
import { selectAccountRows } from './selectAccountRows';

const FORMATS = ['json', 'csv'] as const;
const COLLECTIONS_BY_FORMAT = {
  json: COLLECTIONS,
  csv: [...CARD_COLLECTIONS, ...CONFIGURATION_COLLECTIONS],
};

function serializeCards(state: RootState): string {
  const cards = assembleCards(selectRowsInRange(state, CARD_COLLECTIONS, ALL_DATES));
  const dates = cards.map(({ date }) => date);
  return buildCardsCsv(buildDisplayTable(cards, dates, selectConfigurationRows(state)));
}

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation('dataExport');
  const { documents } = useServices();
  const account = useAccount();
  const store = useAppStore();
  const today = useToday();
  const runSystemPrompt = useSystemPrompt();
  const [format, setFormat] = useState<TextDocument['format']>('json');
  const collections: CollectionName[] = COLLECTIONS_BY_FORMAT[format];
  const datedCollections = collections.filter(isDatedCollection);
  const isRestored = useAppSelector((state) =>
    areRowsRestored(state.account, datedCollections, ALL_DATES),
  );

  function serializeAccount(state: RootState): string {
    const drafts = Object.fromEntries(
      Array.from(account.drafts.getState(), ([key, { value }]) => [key, value]),
    );
    const rows = selectAccountRows(state.account);
    return JSON.stringify(buildAccountExport(rows, account.getServerNow(), drafts), null, 2);
  }

  async function shareFile(): Promise<void> {
    await account.loadRowsInRange(datedCollections, ALL_DATES);
    const state = store.getState();
    const content = format === 'json' ? serializeAccount(state) : serializeCards(state);
    await runSystemPrompt(() =>
      documents.shareTextFile({ baseName: `midpath-${today}`, format, content }),
    );
  }

  return (
    <StackScreen
      title={t('data.title')}
      subtitle={t('data.subtitle')}
      footer={
        <>
          {!isRestored && <Notice icon="cloud-download-outline" message={t('restoring')} />}
          <ExportButton
            label={t(`data.${format}.action`)}
            collections={collections}
            disabled={!isRestored}
            onExport={shareFile}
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
      <Notice isStatic tone="neutral" icon="lock-open-outline" message={t('privacy')} />
    </StackScreen>
  );
}
