import type { Operation } from '@midpath/core';
import { getPartition, UNDATED_PARTITION } from './partitions';

/** Characters of JSON. With its largest operation, a segment stays under Android's 2 MB limit on a value. */
const MAX_SEGMENT_LENGTH = 200_000;
/** An edit is stored alone, which is one small write. Such values are combined after this many edits. */
export const COMPACTION_INTERVAL = 8;

/** The queued operations that one stored value holds. It loads with the rows of its partition. */
export interface Segment {
  partition: string;
  /** In sequence order. */
  operations: Operation[];
  isStored: boolean;
}

export interface SegmentKey {
  key: string;
  partition: string;
  lastSequence: number;
  operationCount: number;
}

function getLastSequence({ operations }: Segment): number {
  return operations[operations.length - 1]?.sequence ?? 0;
}

export function getSegmentKey(segment: Segment): string {
  return `${segment.partition}/${getLastSequence(segment)}/${segment.operations.length}`;
}

/** Launch parses every key, and on Hermes `split` costs several times as much as these slices. */
export function parseSegmentKey(key: string): SegmentKey {
  const partitionEnd = key.indexOf('/');
  const sequenceEnd = key.lastIndexOf('/');
  return {
    key,
    partition: key.slice(0, partitionEnd),
    lastSequence: Number(key.slice(partitionEnd + 1, sequenceEnd)),
    operationCount: Number(key.slice(sequenceEnd + 1)),
  };
}

/** An operation that spans partitions, or moves a row between them, is needed from launch. */
function getOperationPartition({ writes }: Operation): string {
  const [partition = UNDATED_PARTITION, ...otherPartitions] = new Set(
    writes.map(({ collection, row, changedFields }) =>
      changedFields.includes('date') && row.createdAt !== row.updatedAt
        ? UNDATED_PARTITION
        : getPartition(collection, row),
    ),
  );
  return otherPartitions.length === 0 ? partition : UNDATED_PARTITION;
}

/** Groups `operations`, which are in sequence order, into as few segments as their partitions and sizes allow. */
export function buildSegments(operations: readonly Operation[]): Segment[] {
  const segments: Segment[] = [];
  const openSegments = new Map<string, { segment: Segment; length: number }>();
  for (const operation of operations) {
    const partition = getOperationPartition(operation);
    const length = operations.length > 1 ? JSON.stringify(operation).length : 0;
    const open = openSegments.get(partition);
    if (open && open.length + length <= MAX_SEGMENT_LENGTH) {
      open.segment.operations.push(operation);
      open.length += length;
    } else {
      const segment = { partition, operations: [operation], isStored: false };
      segments.push(segment);
      openSegments.set(partition, { segment, length });
    }
  }
  return segments;
}

/** Appends the newest single operations of one partition's `segments` to the segment before them. */
function compactPartition(segments: Segment[]): Segment[] {
  const olderSegments = [...segments].sort(
    (left, right) => getLastSequence(left) - getLastSequence(right),
  );
  const lastCombinedIndex = olderSegments
    .map(({ operations }) => operations.length > 1)
    .lastIndexOf(true);
  const newestSegments = olderSegments.splice(
    Math.max(lastCombinedIndex, segments.length - COMPACTION_INTERVAL - 1, 0),
  );
  if (newestSegments.length === 1) return segments;

  const combinedSegments = buildSegments(newestSegments.flatMap(({ operations }) => operations));
  // Operations that are too long to share a segment are not written again.
  return combinedSegments.length < newestSegments.length
    ? [...olderSegments, ...combinedSegments]
    : segments;
}

/** Compacts only the partitions of the latest edits, so that its cost does not grow with the queue. */
export function compactSegments(segments: readonly Segment[], lastSequence: number): Segment[] {
  const latestSegments = segments.filter(
    (segment) => getLastSequence(segment) > lastSequence - COMPACTION_INTERVAL,
  );
  const partitions = new Set(latestSegments.map(({ partition }) => partition));
  return [
    ...segments.filter(({ partition }) => !partitions.has(partition)),
    ...[...partitions].flatMap((partition) =>
      compactPartition(segments.filter((segment) => segment.partition === partition)),
    ),
  ];
}
