import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackScreen } from '@/components/layout';
import { useAppNavigation, useEveningDate, useToday, type ScreenProps } from '@/hooks';
import { formatDate } from '@/i18n';
import { CardEditor } from './CardEditor';
import { CardOverline } from './CardOverline';
import { InvalidFieldsProvider } from './fields/InvalidFields';
import { HelpBar } from './help/HelpBar';

/** One day's card, opened from a chart or the week grid so that Back returns there. */
export function CardScreen({ route }: ScreenProps<'Card'>): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const eveningDate = useEveningDate();
  const date = route.params.date > today ? today : route.params.date;
  return (
    <InvalidFieldsProvider>
      <StackScreen
        contentKey={date}
        title={
          date === today && eveningDate === today
            ? t('title.today')
            : t('title.weekday', { day: formatDate(date, 'weekday') })
        }
        overline={<CardOverline date={date} />}
        banner={<HelpBar date={date} bottomInset={insets.bottom} />}
      >
        <CardEditor date={date} onOpenDate={(newDate) => navigation.setParams({ date: newDate })} />
      </StackScreen>
    </InvalidFieldsProvider>
  );
}
