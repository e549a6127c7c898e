import {
  MAX_SEARCH_TERM_LENGTH,
  PROVIDER_SEARCH_KINDS,
  type ProviderSearch,
  type ProviderSearchKind,
} from '@midpath/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, FormTextField } from '@/components/ui';

const FIELD_NAMES: Record<ProviderSearchKind, Exclude<keyof ProviderSearch, 'kind'>[]> = {
  person: ['lastName', 'firstName', 'city', 'state'],
  organization: ['organizationName', 'city', 'state'],
  npi: ['npi'],
};

export function SearchFields({
  control,
  onSubmit,
}: {
  control: Control<ProviderSearch>;
  onSubmit: () => void;
}): ReactElement {
  const { t } = useTranslation('sharing');
  const kind = useController({ control, name: 'kind' }).field;
  return (
    <>
      <ChipGroup
        label={t('search.kind')}
        options={PROVIDER_SEARCH_KINDS.map((value) => ({
          value,
          label: t(`search.kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Card>
        {FIELD_NAMES[kind.value].map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`search.fields.${name}`)}
            lengthLimit={MAX_SEARCH_TERM_LENGTH}
            errorMessages={t('search.invalid', { returnObjects: true })}
            autoCapitalize={name === 'state' ? 'characters' : 'words'}
            autoComplete="off"
            autoCorrect={false}
            inputMode={name === 'npi' ? 'numeric' : 'text'}
            returnKeyType="search"
            onSubmitEditing={onSubmit}
          />
        ))}
      </Card>
    </>
  );
}
