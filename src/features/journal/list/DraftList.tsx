import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { CATEGORY_APPEARANCES } from '../categoryAppearances';
import { useDraftSummaries } from '../drafts';

export function DraftList(): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const today = useToday();
  const { drafts, status, retry } = useDraftSummaries();
  return (
    <>
      {status === 'failed' && (
        <Notice
          message={t('drafts.readFailed')}
          actions={[{ label: t('common:retry'), onPress: retry }]}
        />
      )}
      {drafts.length > 0 && (
        <>
          <SectionHeader title={t('drafts.heading')} />
          <RowGroup>
            {drafts.map(({ key, category, title, date, openDraft }) => (
              <ListRow
                key={key}
                {...CATEGORY_APPEARANCES[category]}
                title={title}
                subtitle={t('drafts.subtitle', { date: formatDateWithContext(date, today) })}
                onPress={openDraft}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
