import type { PageLayout } from '@/services/documents/Documents';

const MARGIN = 36;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** WebKit prints a CSS pixel as 0.8 points and Chromium as 0.75, so a page holds less on iOS. */
const WEBKIT_PAGE_RATIO = 0.75 / 0.8;

/** The width, in CSS points, that content has on both papers and both platforms. */
export const CONTENT_WIDTH = (A4.width - 2 * MARGIN) * WEBKIT_PAGE_RATIO;

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}

/** Returns the height, in CSS points, that fits on `page` on both platforms. */
export function getPrintableHeight({ height, margin }: PageLayout): number {
  return (height - 2 * margin) * WEBKIT_PAGE_RATIO;
}
