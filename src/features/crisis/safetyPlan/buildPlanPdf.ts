import { groupPlanItems, type CrisisLine, type SafetyPlanItem } from '@midpath/core';
import { formatDate, i18n } from '@/i18n';
import { buildTextBlocks, type PdfContent } from '@/pdf';

function formatPlanItem({ text, contact, coachingHours }: SafetyPlanItem): string {
  return [text.replace(/\s+/g, ' '), contact, coachingHours].filter(Boolean).join(' · ');
}

function describeCrisisLine(line: CrisisLine | undefined): string[] {
  const t = i18n.getFixedT(null, 'crisis');
  if (!line) return [t('line.directoryHint'), t('line.localEmergency')];
  const { name, callNumber, textNumber, textKeyword: keyword, emergencyNumber } = line;
  const textAddress = keyword
    ? t('contact.keywordToNumber', { keyword, number: textNumber })
    : textNumber;
  return [
    t('plan.pdf.crisisLine', { name, callNumber, textAddress }),
    t('plan.pdf.emergency', { emergencyNumber }),
  ];
}

/** An empty step keeps its heading and a blank line, to fill in on paper. */
export function buildPlanPdf(
  planItems: readonly SafetyPlanItem[],
  line: CrisisLine | undefined,
  today: string,
): PdfContent {
  const t = i18n.getFixedT(null, 'crisis');
  const stepBlocks = groupPlanItems(planItems).flatMap(({ step, items }, index) => [
    ...buildTextBlocks('heading', `${index + 1}. ${t(`plan.steps.${step}.title`)}`),
    ...buildTextBlocks('bullet', items.map(formatPlanItem).join('\n')),
  ]);
  const blocks = [
    ...buildTextBlocks('title', t('plan.title')),
    ...buildTextBlocks('body', t('plan.subtitle')),
    ...stepBlocks,
    ...buildTextBlocks('heading', t('moreHelp')),
    ...buildTextBlocks('bullet', describeCrisisLine(line).join('\n')),
  ];
  return {
    title: t('plan.title'),
    sections: [{ subtitle: formatDate(today, 'monthDayYear'), blocks }],
  };
}
