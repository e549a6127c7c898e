import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';

export function RightNowScreen(): ReactElement {
  const { t } = useTranslation('rightNow');
  return <StackScreen backIcon="close" overline={t('name')} title={t('title')} />;
}
