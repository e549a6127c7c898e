import { spacing } from '@/theme';

/** A card of 44-point rows, which have white space of their own. */
export const ROW_CARD_STYLE = {
  gap: spacing.xs + 2,
  paddingTop: spacing.md + 2,
  paddingBottom: spacing.md - 2,
};
