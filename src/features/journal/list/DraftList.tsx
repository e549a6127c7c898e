import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { useDraftList, type JournalDraft } from '../drafts';

export function DraftList(): ReactElement | null {
  const { t } = useTranslation(['journal', 'common']);
  const { drafts, hasReadFailed, loadDrafts } = useDraftList();

  if (hasReadFailed) {
    return (
      <Notice
        message={t('drafts.readFailed')}
        actions={[{ label: t('common:retry'), onPress: loadDrafts }]}
      />
    );
  }
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('drafts.heading')} />
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={`${draft.kind}/${draft.entryId}`} draft={draft} />
        ))}
      </RowGroup>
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
