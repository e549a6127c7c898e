import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useJournalDrafts, type JournalDraft } from '../drafts';

export function DraftList(): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const { values, status, retry } = useJournalDrafts();
  return (
    <>
      {status === 'failed' && (
        <Notice
          message={t('drafts.readFailed')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {values.size > 0 && (
        <>
          <SectionHeader title={t('drafts.heading')} />
          <RowGroup>
            {Array.from(values, ([key, draft]) => (
              <DraftRow key={key} draft={draft} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function DraftRow({ draft }: { draft: JournalDraft }): ReactElement {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const { entryId, date } = draft;
  const subtitle = t('drafts.subtitle', { date: formatDateWithContext(date, useToday()) });

  return draft.kind === 'chainAnalysis' ? (
    <ListRow
      icon="git-commit-outline"
      tone="accent"
      title={t('chain.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ChainAnalysis', { date })}
    />
  ) : (
    <ListRow
      icon="create-outline"
      title={draft.name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('JournalEditor', { entryId, date })}
    />
  );
}
