/** Every value is plain text. */
export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}
