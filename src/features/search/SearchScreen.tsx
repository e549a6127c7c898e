import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { SearchField, VStack } from '@/components/ui';
import { spacing } from '@/theme';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  return (
    <StackScreen isScrollable={false}>
      <VStack style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.lg }}>
        <SearchField autoFocus label={t('field')} value={typedQuery} onChangeText={setTypedQuery} />
      </VStack>
      <SearchResults query={query} />
    </StackScreen>
  );
}
