import type { PrintingAdapter } from '@/adapters/printing';

import { downloadFile } from './files';

/** A web page cannot render a PDF, so the preview downloads the HTML. */
export const browserPrinting: PrintingAdapter = {
  async sharePdf(html, documentName) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    downloadFile({ name: `${documentName}.html`, uri });
  },
};
