import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionRow, Sheet, VStack } from '@/components/ui';
import { updatePreferences, useAppDispatch, useAppSelector } from '@/store';
import { CRISIS_LINES } from '@content/crisis';
import { useCrisisLine } from './useCrisisLine';

export function CrisisCountrySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('crisis');
  const dispatch = useAppDispatch();
  const selectedCountry = useAppSelector((state) => state.preferences.crisisCountry);
  const options = [
    { countryCode: null, countryName: t('country.phoneRegion') },
    ...CRISIS_LINES,
    { countryCode: 'other', countryName: t('country.other') },
  ];

  return (
    <Sheet overline={t('country.setting')} title={t('country.title')} onClose={onClose}>
      <VStack role="radiogroup" aria-label={t('country.title')} gap="sm">
        {options.map(({ countryCode, countryName }) => (
          <OptionRow
            key={countryName}
            label={countryName}
            isSelected={countryCode === selectedCountry}
            onPress={() => {
              dispatch(updatePreferences({ crisisCountry: countryCode }));
              onClose();
            }}
          />
        ))}
      </VStack>
    </Sheet>
  );
}

export function CrisisCountryRow(): ReactElement {
  const { t } = useTranslation('crisis');
  const line = useCrisisLine();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="help-buoy-outline"
        tone="danger"
        title={t('country.setting')}
        value={line?.countryName ?? t('country.other')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <CrisisCountrySheet onClose={() => setIsPicking(false)} />}
    </>
  );
}
