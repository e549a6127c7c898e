const GENERIC_TITLE = 'Guided Meditation';

/** Removed in this order. */
const REDUNDANT_PATTERNS = [
  // A track number: "04 meditation", "16. Guided", but not "10 Minute Body Scan".
  /^(0\d[ .:-]+|\d{1,2}(\.| -|:) |\d{1,2} (?=guided|meditation|morning|evening|instruction|day \d))/i,
  // A position in a retreat or course: "Day Three:", "Week 7 - Part 2".
  /^((day|week|part|session) (\d+|one|two|three|four|five|six|seven|eight|nine|ten) ?[:,.–—-]* )+/i,
  // A label that every item of the catalogue could have.
  /^(guided )?meditation ?(\d* ?[:;,–—-]+|\bon\b|\(\d+\))/i,
  /( [–—-]+|--|[:,|]|- ) ?(a )?guided meditation\.?$/i,
  // A position in a series: "(3 of 5)".
  /^\(\d+( of \d+)?\)/,
  // An event or a running time: "(Retreat at Spirit Rock)", "| Monday Night", "(19:30 min)".
  /\((online )?retreat at [^()]*\)|\| \w+day night$|\(\d+(:\d\d)? ?min[a-z.]*\)/gi,
  // Separators that remain at either end, and a final full stop.
  /^[ :;,|–—-]+|[ :;,|–—-]+$|(?<!\.)\.$/g,
];

function removeEnclosingQuotes(text: string): string {
  return text.replace(/^"([^"]*)"$/, '$1').trim();
}

/** Removes the date, the teacher, numbering and the "Guided Meditation" label from a listed title. */
export function normalizeTitle(listedTitle: string, teacher: string): string {
  let title = listedTitle
    .replace(/^\d{4}-\d\d-\d\d /, '')
    .replace(`${teacher}: `, '')
    .replace(` | ${teacher}`, '');
  for (const pattern of REDUNDANT_PATTERNS)
    title = removeEnclosingQuotes(title.replace(pattern, '').trim());
  title = title.replace(/ ?-- ?| (- )+/g, ' – ').replace(/ {2,}/g, ' ');
  if (/^((guided )?meditation)?$/i.test(title)) return GENERIC_TITLE;
  return title.charAt(0).toUpperCase() + title.slice(1);
}
