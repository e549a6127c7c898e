import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui';
import { ANALYTICS_RANGES, type AnalyticsRange } from './ranges';

interface RangePickerProps {
  range: AnalyticsRange;
  onChange: (range: AnalyticsRange) => void;
}

export const RangePicker = memo(function RangePicker({
  range,
  onChange,
}: RangePickerProps): ReactElement {
  const { t } = useTranslation('analytics');
  return (
    <ChipGroup
      isJustified
      label={t('range')}
      options={ANALYTICS_RANGES.map((value) => ({
        value,
        label: t(`ranges.${value}.label`),
        accessibleName: t(`ranges.${value}.name`),
      }))}
      value={range}
      onChange={onChange}
    />
  );
});
