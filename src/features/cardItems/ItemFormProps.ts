export interface ItemFormProps<Details> {
  /** The item to edit. Without it, the form creates one. */
  item?: Details;
  /** The labels that the new label must not repeat. */
  otherLabels: readonly string[];
  /** The caller closes the sheet once the item is saved. */
  onSubmit: (details: Details) => unknown;
  onClose: () => void;
}
