import type { ImportChoices, ImportPreview } from '../../../actions/transfer';

/** Each section of the review renders nothing unless the file calls for it. */
export interface ReviewSectionProps {
  preview: ImportPreview;
  onChange(changes: Partial<ImportChoices>): void;
}
