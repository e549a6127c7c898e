import { QUIZ_QUESTION_COUNT } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState, UpdateNotice } from '@/components/states';
import { Button, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useAppNavigation, useMayHaveEarlierRows, useToday } from '@/hooks';
import { formatDateWithContext } from '@/i18n';
import { QUIZ_COLLECTIONS, useAttempts } from './useAttempts';

const PAGE_SIZE = 10;

export function AttemptHistory(): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const navigation = useAppNavigation();
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const { attempts, range, ...load } = useAttempts(pageCount === 1 ? 'recent' : 'all');
  const mayHaveEarlierAttempts = useMayHaveEarlierRows('quizAttempts', range);
  const listedAttempts = attempts.slice(0, pageCount * PAGE_SIZE);
  const hasNextPage = mayHaveEarlierAttempts || listedAttempts.length < attempts.length;

  return (
    <>
      {attempts.length > 0 && (
        <>
          <SectionHeader title={t('history.title')} />
          <RowGroup>
            {listedAttempts.map(({ id, date, module, score }) => (
              <ListRow
                key={id}
                title={t('history.score', { score, total: QUIZ_QUESTION_COUNT })}
                subtitle={t(`common:modules.${module}`)}
                value={formatDateWithContext(date, today)}
                onPress={() => navigation.navigate('QuizReview', { attemptId: id, date })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <UpdateNotice collections={QUIZ_COLLECTIONS} />
      <LoadState load={load} skeletonHeights={[64]}>
        {hasNextPage && (
          <Button
            isCompact
            variant="plain"
            tone="info"
            label={t('history.showMore')}
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
        {!hasNextPage && pageCount > 1 && (
          <Text variant="caption" tone="secondary" align="center">
            {t('history.noneEarlier')}
          </Text>
        )}
      </LoadState>
    </>
  );
}
