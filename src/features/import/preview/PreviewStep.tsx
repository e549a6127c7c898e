import type { ImportContent, ImportPlan } from '@midpath/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '@/components/layout';
import { EmptyState, Notice, Skeleton } from '@/components/ui';
import { getCountValues } from '../getCountValues';
import { SharingNotice } from './SharingNotice';
import { SkippedItems } from './SkippedItems';
import { SummaryCard } from './SummaryCard';
import { useImportPlan } from './useImportPlan';

interface PreviewStepProps {
  frame: Omit<ComponentProps<typeof StepScreen>, 'nextButton' | 'children'>;
  fileName: string;
  buildContent: () => ImportContent;
  onCancel: () => void;
  children: ReactNode;
}

export function PreviewStep({
  frame,
  fileName,
  buildContent,
  onCancel,
  children,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { plan, startRequest } = useImportPlan(fileName, buildContent);
  const importButton = {
    label: t('preview.action'),
    disabled: plan === null,
    isLoading: startRequest.isPending,
    onPress: () => startRequest.run(),
  };
  return (
    <StepScreen
      {...frame}
      overline={t('preview.overline')}
      title={t('preview.title')}
      subtitle={fileName}
      nextButton={
        plan?.items.length === 0 ? { label: t('chooseAnother'), onPress: onCancel } : importButton
      }
    >
      {startRequest.error && <Notice tone="danger" message={t('storageFailed')} />}
      {plan ? <PlanDetails plan={plan} /> : <Skeleton cardHeights={[280, 72]} />}
      {children}
    </StepScreen>
  );
}

function PlanDetails({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation('dataImport');
  const { items, skippedItems, existingCount, displacedNoteCount } = plan;
  const starterCount = items.filter((item) => item.type === 'row' && item.starterIds).length;
  const remarks = [
    existingCount > 0 && t('preview.existing', getCountValues(existingCount)),
    displacedNoteCount > 0 && t('preview.displacedNotes', getCountValues(displacedNoteCount)),
    starterCount > 0 && t('preview.starterItems', { count: starterCount }),
  ].filter(Boolean);

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon={existingCount > 0 ? 'checkmark-done-outline' : 'document-outline'}
          palette={existingCount > 0 ? 'meadow' : 'sky'}
          title={t('preview.nothingNew')}
          message={t(existingCount > 0 ? 'preview.allExisting' : 'preview.nothingUsable')}
        />
      ) : (
        <>
          <SummaryCard items={items} skippedItems={skippedItems} />
          <SharingNotice items={items} />
          {remarks.length > 0 && (
            <Notice
              isStatic
              tone="neutral"
              icon="shield-checkmark-outline"
              message={remarks.join(' ')}
            />
          )}
        </>
      )}
      {skippedItems.length > 0 && <SkippedItems items={skippedItems} />}
    </>
  );
}
