import type { PageLayout } from '@/services/documents/Documents';

/** US Letter, landscape. */
export const CARD_PAGE: PageLayout = { width: 792, height: 612, margin: 24 };

/** Greys only, and weight or a border repeats each fill, so the card survives a photocopier. */
export const CARD_STYLES = `
  @page { size: ${CARD_PAGE.width}pt ${CARD_PAGE.height}pt; margin: ${CARD_PAGE.margin}pt 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: #111;
    font: 10pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .week { padding: 0 28pt; }
  .week + .week { break-before: page; }

  header { display: flex; align-items: baseline; gap: 16pt; margin-bottom: 8pt; }
  h1 { flex: 1 0 auto; font-size: 18pt; letter-spacing: -0.4pt; }
  h1 span { margin-left: 8pt; font: italic 14pt Georgia, serif; letter-spacing: 0; }
  header div { font-weight: 700; text-align: right; }
  header p { flex: none; }
  h2, .section th { font-size: 0.8em; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 0; border: 0.5pt solid #999; text-align: center; }
  th:first-child { padding-left: 5pt; padding-right: 3pt; text-align: left; }
  thead th { border-bottom: 1.25pt solid #111; }
  thead th + th { width: 9%; }
  thead th, td { white-space: nowrap; }
  thead small { display: block; font-size: 0.9em; font-weight: 400; }
  tbody th { font-weight: 400; }
  .section { break-after: avoid; }
  .section th { background: #f2f2f2; }
  .unanswered { color: #666; }
  .tinted { font-weight: 700; }
  .skills .tinted { background: #e2e2e2; }
  .filled { border: 1.5pt solid #111; background: #c4c4c4; font-weight: 700; }
  .excluded { background: #f2f2f2; color: #666; font-weight: 400; }

  .columns { display: flex; align-items: flex-start; gap: 10pt; font-size: 7.5pt; }
  .columns > :first-child { width: 46%; }
  .columns > :last-child { width: 54%; }
  .columns th, .columns td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
  .columns thead th + th { width: 21pt; }

  .empty { padding: 28pt 0; text-align: center; }
  .legend { margin-top: 8pt; font-size: 7.5pt; break-inside: avoid; }
  .legend p { margin-top: 2pt; }
  .legend span { display: inline-block; margin-right: 9pt; }
  .notes { margin-top: 12pt; }
  .notes h2 { margin-bottom: 3pt; break-after: avoid; }
  .note { display: flex; padding: 3pt 0; border-top: 0.5pt dotted #999; font-size: 9pt; }
  .note b { flex: none; width: 68pt; }
  .note div { white-space: pre-wrap; }
`;
