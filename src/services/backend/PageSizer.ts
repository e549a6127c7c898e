import { REQUEST_TIMEOUT_MS } from './Backend';

const FIRST_PAGE_BYTE_COUNT = 40_000;
const MAX_PAGE_BYTE_COUNT = 640_000;
const MAX_PAGE_ROW_COUNT = 500;
const MAX_TIMEOUT_MS = 8 * REQUEST_TIMEOUT_MS;
const TARGET_DURATION_MS = REQUEST_TIMEOUT_MS / 3;
const MAX_SCALE_FACTOR = 4;

/** Sizes one collection's pages by bytes, from the size of its rows and the time that its last page took. */
export class PageSizer {
  timeoutMs = REQUEST_TIMEOUT_MS;
  private pageByteCount = FIRST_PAGE_BYTE_COUNT;

  constructor(private rowByteCount: number) {}

  get rowCount(): number {
    return Math.min(Math.ceil(this.pageByteCount / this.rowByteCount), MAX_PAGE_ROW_COUNT);
  }

  /** Only a full page measures the link. */
  recordPage(rows: readonly object[], durationMs: number): void {
    if (durationMs < TARGET_DURATION_MS) this.timeoutMs = REQUEST_TIMEOUT_MS;
    if (rows.length < this.rowCount) return;
    const byteCount = JSON.stringify(rows).length;
    const scaleFactor = Math.min(TARGET_DURATION_MS / durationMs, MAX_SCALE_FACTOR);
    this.rowByteCount = byteCount / rows.length;
    this.pageByteCount = Math.min(byteCount * scaleFactor, MAX_PAGE_BYTE_COUNT);
  }

  /** The timeout grows too, since a page cannot be smaller than one row. */
  recordTimeout(): void {
    this.pageByteCount /= MAX_SCALE_FACTOR;
    this.timeoutMs = Math.min(2 * this.timeoutMs, MAX_TIMEOUT_MS);
  }
}
