import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StarterItemSheet } from '@/features/cardItems';
import { useAppNavigation } from '@/hooks';
import { useRows } from '@/store';
import { EmptySection } from './EmptySection';

/** An empty section. It offers the free starter items until the section has had an item. */
export function StarterSection({ section }: { section: 'targets' | 'activities' }): ReactElement {
  const { t } = useTranslation(['today', 'cardItems']);
  const navigation = useAppNavigation();
  const hasHadItems = useRows(section).length > 0;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <EmptySection
        title={t(`${section}.title`)}
        message={t(`${section}.empty`)}
        actionLabel={t(`cardItems:choose.${section}`)}
        tone={section === 'targets' ? 'accent' : 'info'}
        onPress={() =>
          hasHadItems ? navigation.navigate('CustomizeCard', { section }) : setIsChoosing(true)
        }
      />
      {isChoosing && <StarterItemSheet section={section} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
