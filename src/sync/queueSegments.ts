import type { Operation } from '@midpath/core';
import { getPartition, UNDATED_PARTITION } from './partitions';

/** Characters of JSON. With its largest operation, a segment stays under Android's 2 MB limit on a value. */
const MAX_SEGMENT_LENGTH = 200_000;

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

export function getSegmentKey({ partition, operations }: Segment): string {
  return `${partition}/${operations[operations.length - 1]?.sequence}/${operations.length}`;
}

export function parseSegmentKey(key: string): SegmentKey {
  const [partition = '', lastSequence, operationCount] = key.split('/');
  return {
    key,
    partition,
    lastSequence: Number(lastSequence),
    operationCount: Number(operationCount),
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
