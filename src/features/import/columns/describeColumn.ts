import { getTargetGroup, type ColumnMatch, type SpreadsheetColumn } from '@midpath/core';
import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import { TARGET_GROUP_TONES, type Tone } from '@/theme';

const MAX_SAMPLE_LENGTH = 60;

export function getColumnTitle({ heading, index }: SpreadsheetColumn): string {
  return heading || i18n.t('dataImport:columns.untitled', { columnNumber: index + 1 });
}

export function formatSampleValues({ sampleValues }: SpreadsheetColumn): string {
  return sampleValues
    .map((value) => value.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' '))
    .join('  ·  ');
}

/** Says what a column becomes, in the hue that it has on the card. */
export function describeMatch(match: ColumnMatch): { text: string; icon: IconName; tone: Tone } {
  const t = i18n.getFixedT(null, 'dataImport', 'columns');
  switch (match.role) {
    case 'target':
    case 'acted':
    case 'count':
      return {
        text: t(`matches.${match.role}`, { label: match.target.label }),
        icon: match.role === 'target' ? 'speedometer-outline' : 'flag-outline',
        tone: TARGET_GROUP_TONES[getTargetGroup(match.target)],
      };
    case 'skill':
      return {
        text: t('matches.skill', { label: match.skill.name }),
        icon: 'leaf-outline',
        tone: 'success',
      };
    case 'activity':
      return {
        text: t(`matches.${match.unit}`, { label: match.activity.label }),
        icon: match.unit === 'toggle' ? 'checkbox-outline' : 'time-outline',
        tone: 'info',
      };
    case 'mood':
      return { text: t('matches.mood'), icon: 'happy-outline', tone: 'info' };
    case 'date':
      return { text: t('matches.date'), icon: 'calendar-outline', tone: 'info' };
    case 'note':
      return { text: t('matches.note'), icon: 'document-text-outline', tone: 'info' };
    case 'ignored':
      return { text: t('roles.ignored'), icon: 'remove-outline', tone: 'neutral' };
  }
}
