import {
  convertHtmlToText,
  readEntryAnswers,
  renderWorksheetBody,
  type JournalEntry,
  type Worksheet,
} from '@midpath/core';
import { formatDateWithContext, i18n } from '@/i18n';
import { findWorksheet } from '@content/worksheets';
import { joinDetails } from '../grantText';
import {
  describeMood,
  describeSaveTime,
  type EntryPreview,
  type PreviewContext,
} from './EntryPreview';

const t = i18n.getFixedT(null, 'sharingPreview');

/** Text that is removed from a worksheet's body in a text editor stays in its answers. */
function describeAnswersMissingFromBody(
  worksheet: Worksheet | undefined,
  { worksheetAnswers }: JournalEntry,
  bodyText: string,
): string {
  if (worksheetAnswers === null) return '';
  const answers = worksheet && readEntryAnswers(worksheet, { body: '', worksheetAnswers });
  if (!answers) return worksheetAnswers;
  const bodyLines = new Set(bodyText.split('\n'));
  return convertHtmlToText(renderWorksheetBody(worksheet, answers))
    .split('\n')
    .filter((line) => !bodyLines.has(line))
    .join('\n');
}

export function describeJournalEntry(entry: JournalEntry, context: PreviewContext): EntryPreview {
  const { kind, worksheetId, targetId } = entry;
  const worksheet = findWorksheet(worksheetId);
  const bodyText = convertHtmlToText(entry.body);
  const kindLabel = worksheet?.title ?? worksheetId ?? (kind === 'chainAnalysis' && t('chain'));
  return {
    overline: formatDateWithContext(entry.date, context.today),
    title: entry.title.trim() || t('untitled'),
    badge: describeMood(entry.mood),
    sections: [],
    texts: [
      { text: bodyText },
      {
        title: t('otherAnswers'),
        text: describeAnswersMissingFromBody(worksheet, entry, bodyText),
      },
    ],
    footnote: joinDetails([
      describeSaveTime(entry, context),
      kindLabel,
      targetId !== null && t('aboutTarget', { label: context.getTargetLabel(targetId) }),
      entry.hasMergedText && t('merged'),
    ]),
  };
}
