import type { TargetKind } from './schemas';

/** The sections in which every screen and report lists targets, in order. */
export const TARGET_GROUPS = ['urges', 'emotions', 'thoughts'] as const;

export type TargetGroup = (typeof TARGET_GROUPS)[number];

const GROUPS_BY_KIND: Record<TargetKind, TargetGroup> = {
  urge: 'urges',
  behaviour: 'urges',
  feeling: 'emotions',
  thought: 'thoughts',
};

export function getTargetGroup({ kind }: { kind: TargetKind }): TargetGroup {
  return GROUPS_BY_KIND[kind];
}
