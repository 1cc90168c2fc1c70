export interface PrintingAdapter {
  /** Renders `html` as a PDF named `documentName`, and opens the system share sheet. */
  sharePdf: (html: string, documentName: string) => Promise<void>;
}
