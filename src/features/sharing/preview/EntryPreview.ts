import type { BaseRow } from '@midpath/core';
import { getMoodLabel, i18n } from '@/i18n';
import type { Tone } from '@/theme';

export interface LabeledValue {
  label: string;
  value: string;
  /** A caption below both. */
  details?: string;
  /** Shows the value in gray, as for a rating of 0. */
  isMuted?: boolean;
}

export interface PreviewSection {
  title?: string;
  tone: Tone;
  values: LabeledValue[];
}

/** Everything that a provider can read of one entry, in words. */
export interface EntryPreview {
  overline?: string;
  title: string;
  badge?: string;
  sections: PreviewSection[];
  /** True if `sections` start hidden behind a button. */
  isCollapsible?: boolean;
  texts: { title?: string; text: string }[];
  footnote: string;
}

/** Resolves the instants and ids in a row. */
export interface PreviewContext {
  today: string;
  formatInstant: (instant: number) => string;
  getProviderName: (providerId: string) => string;
  getTargetLabel: (targetId: string) => string;
}

export function describeMood(mood: number | null): string | undefined {
  if (mood === null) return undefined;
  return i18n.t('sharingPreview:mood', { mood, label: getMoodLabel(mood) });
}

export function describeSaveTime({ updatedAt }: BaseRow, context: PreviewContext): string {
  // A card that only a voice check-in has written has no edit time.
  if (updatedAt === 0) return '';
  return i18n.t('sharingPreview:savedAt', { instant: context.formatInstant(updatedAt) });
}
