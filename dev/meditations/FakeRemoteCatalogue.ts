import type { RecordingDocument } from '@midpath/core';
import type { ChangeCursor } from '@/services/backend/Backend';
import type { CataloguePage, RemoteCatalogue } from '@/services/meditations';

/** A log of catalogue writes. A cursor's `seconds` is an index into it. */
export class FakeRemoteCatalogue implements RemoteCatalogue {
  pageSize = 500;
  private log: RecordingDocument[] = [];

  writeDocuments(documents: readonly RecordingDocument[]): void {
    this.log = this.log.concat(documents);
  }

  async fetchChanges(cursor: ChangeCursor | null): Promise<CataloguePage> {
    const startIndex = cursor?.seconds ?? 0;
    const documents = this.log.slice(startIndex, startIndex + this.pageSize);
    return {
      documents,
      cursor: { seconds: startIndex + documents.length, nanoseconds: 0, id: null },
      hasMore: documents.length === this.pageSize,
    };
  }
}
