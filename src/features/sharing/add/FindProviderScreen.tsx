import { yupResolver } from '@hookform/resolvers/yup';
import {
  providerSearchSchema,
  type ProviderSearch,
  type ProviderSearchResult,
} from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { useHardwareBack } from '@/hooks';
import { useServices } from '@/services';
import { getSharingErrorMessage } from '../getSharingErrorMessage';
import { useFormRequest } from '../useFormRequest';
import { SearchFields } from './SearchFields';
import { SearchResults } from './SearchResults';

/** The results replace the form, which would otherwise push them off a small screen. */
export function FindProviderScreen(): ReactElement {
  const { t } = useTranslation('sharing');
  const { backend } = useServices();
  const [result, setResult] = useState<ProviderSearchResult | null>(null);
  const form = useForm<ProviderSearch>({
    resolver: yupResolver(providerSearchSchema),
    defaultValues: providerSearchSchema.cast({ kind: 'person' }),
  });
  const request = useFormRequest(form, async (search) =>
    setResult(await backend.callFunction('searchProviders', search)),
  );
  const showForm = (): void => setResult(null);
  useHardwareBack(result !== null, showForm);

  const heading = { overline: t('search.overline'), title: t('search.title') };
  if (result) {
    return (
      <StackScreen key="results" {...heading} onBack={showForm}>
        <SearchResults result={result} onEditSearch={showForm} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      {...heading}
      footer={
        <>
          {request.error && (
            <Notice tone="danger" message={getSharingErrorMessage(request.error)} />
          )}
          <Button
            icon="search-outline"
            label={t('search.submit')}
            isLoading={request.isPending}
            onPress={request.submitForm}
          />
        </>
      }
    >
      <SearchFields control={form.control} onSubmit={request.submitForm} />
    </StackScreen>
  );
}
