import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { Notice, RowGroup, SectionHeader } from '@/components/ui';
import { usePauseMeditation } from '@/features/meditations';
import { PinnedWorksheets } from '@/features/worksheets';
import { useAppSelector } from '@/store';
import { BUILT_IN_CRISIS_ITEMS } from '@content/crisis';
import { CrisisContacts } from './CrisisContacts';
import { CrisisGuideRow } from './guides/CrisisGuideRow';
import { OwnItemsSection } from './items/OwnItemsSection';
import { ContentRefresh } from './personalContent/ContentRefresh';
import { CopyFootnote } from './personalContent/CopyFootnote';
import { UnlockCard } from './personalContent/UnlockCard';
import { usePersonalContent } from './personalContent/usePersonalContent';
import { RemovedRowsButton } from './removed/RemovedRowsButton';
import { SafetyPlanRow } from './safetyPlan/SafetyPlanRow';

/** The first group is short, so that there is little to choose between. */
const FEATURED_GUIDE_COUNT = 2;

export function CrisisScreen(): ReactElement {
  const { t } = useTranslation(['crisis', 'common']);
  const session = useAppSelector((state) => state.session);
  const { items, planItems, pinnedEntries, status, canEdit, reloadCopy } = usePersonalContent();
  const hasItems = items.length > 0;
  const hasPlan = planItems.length > 0;
  const guideRows = BUILT_IN_CRISIS_ITEMS.map((guide) => (
    <CrisisGuideRow key={guide.id} guide={guide} />
  ));
  usePauseMeditation();

  return (
    <StackScreen
      title={t('title')}
      subtitle={t('subtitle')}
      backIcon="close"
      hasCrisisButton={false}
    >
      <CrisisContacts />
      {session.isLocked && <UnlockCard />}
      <SectionHeader title={t('startHere')} />
      <RowGroup>
        {hasPlan && <SafetyPlanRow hasPlan />}
        {guideRows.slice(0, FEATURED_GUIDE_COUNT)}
        {!hasPlan && canEdit && <SafetyPlanRow hasPlan={false} />}
      </RowGroup>
      {status === 'failed' && (
        <Notice
          message={t('copy.readFailed')}
          actions={[{ label: t('common:retry'), onPress: reloadCopy }]}
        />
      )}
      <PinnedWorksheets entries={pinnedEntries} />
      {(hasItems || canEdit) && <OwnItemsSection items={items} canEdit={canEdit} />}
      <SectionHeader title={t('moreSkills')} />
      <RowGroup>{guideRows.slice(FEATURED_GUIDE_COUNT)}</RowGroup>
      {canEdit && <RemovedRowsButton />}
      {canEdit && <ContentRefresh />}
      {session.status === 'signedOut' && (hasItems || hasPlan || pinnedEntries.length > 0) && (
        <CopyFootnote onRemoved={reloadCopy} />
      )}
    </StackScreen>
  );
}
