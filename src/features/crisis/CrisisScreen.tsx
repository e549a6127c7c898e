import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { ListRow, Notice, RowGroup, SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks';
import { useAppSelector } from '@/store';
import { BUILT_IN_CRISIS_ITEMS } from '@content/crisis';
import { OwnItemsSection } from './items/OwnItemsSection';
import { CrisisLineCard } from './lines/CrisisLineCard';
import { CopyFootnote } from './personalContent/CopyFootnote';
import { usePersonalContent } from './personalContent/usePersonalContent';
import { CrisisGuideRow } from './guides/CrisisGuideRow';

/** The first group is short, so that there is little to choose between. */
const FEATURED_GUIDE_COUNT = 2;

export function CrisisScreen(): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const navigation = useAppNavigation();
  const session = useAppSelector((state) => state.session);
  const { items, planItems, status, canEdit, reloadCopy } = usePersonalContent();
  const hasItems = items.length > 0;
  const hasPlan = planItems.length > 0;
  const guideRows = BUILT_IN_CRISIS_ITEMS.map((guide) => (
    <CrisisGuideRow key={guide.id} guide={guide} />
  ));

  return (
    <StackScreen
      title={t('title')}
      subtitle={t('subtitle')}
      backIcon="close"
      hasCrisisButton={false}
    >
      <CrisisLineCard />
      <SectionHeader title={t('rightNow')} />
      <RowGroup>
        {guideRows.slice(0, FEATURED_GUIDE_COUNT)}
        {(hasPlan || canEdit) && (
          <ListRow
            icon="shield-checkmark-outline"
            tone="accent"
            title={t('plan.title')}
            subtitle={hasPlan ? t('plan.summary') : t('plan.emptySummary')}
            onPress={() => navigation.navigate('SafetyPlan')}
          />
        )}
      </RowGroup>
      {session.isLocked && <Notice icon="lock-closed-outline" message={t('locked')} />}
      {status === 'failed' && (
        <Notice
          message={t('copy.readFailed')}
          actions={[{ label: t('common:retry'), onPress: reloadCopy }]}
        />
      )}
      {(hasItems || canEdit) && <OwnItemsSection items={items} canEdit={canEdit} />}
      <SectionHeader title={t('moreSkills')} />
      <RowGroup>{guideRows.slice(FEATURED_GUIDE_COUNT)}</RowGroup>
      {session.status === 'signedOut' && (hasItems || hasPlan) && (
        <CopyFootnote onRemoved={reloadCopy} />
      )}
    </StackScreen>
  );
}
