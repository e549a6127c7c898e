import { buildColumnMatch, type ColumnRole } from '@midpath/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/ui';
import { ChipField } from './ChipField';
import { formatSampleValues, getColumnTitle } from './describeColumn';
import { ItemFields, type ItemFieldsProps } from './ItemFields';

const ROLES: ColumnRole[] = [
  'mood',
  'target',
  'acted',
  'count',
  'skill',
  'activity',
  'note',
  'date',
  'ignored',
];

export function ColumnSheet({
  onClose,
  ...props
}: ItemFieldsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['dataImport', 'common']);
  const { column, match, knownItems, onChange } = props;
  return (
    <Sheet
      overline={getColumnTitle(column)}
      title={t('columns.sheetTitle')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text variant="label" font="regular" tone="secondary" numberOfLines={2}>
        {t('columns.samples', { values: formatSampleValues(column) })}
      </Text>
      <ChipField
        label={t('columns.roleLabel')}
        options={ROLES.map((role) => ({ value: role, label: t(`columns.roles.${role}`) }))}
        value={match.role}
        onChange={(role) =>
          role !== match.role && onChange(buildColumnMatch(column, role, knownItems))
        }
      />
      <ItemFields {...props} />
    </Sheet>
  );
}
