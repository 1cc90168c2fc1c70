import { printToFileAsync } from 'expo-print';

import { getSharedFilePath } from '@/adapters/files';
import type { PrintingAdapter } from '@/adapters/printing';

import { nativeFiles } from './files';

/** In points. Android takes its margins from the page's `@page` rule, and iOS from this option. */
const IOS_PAGE_MARGINS = { top: 50, right: 54, bottom: 58, left: 54 };
/** Without this option, Android's WebView multiplies each font size by the system's font scale. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

export const nativePrinting: PrintingAdapter = {
  async sharePdf(html, documentName) {
    const { uri } = await printToFileAsync({
      html,
      margins: IOS_PAGE_MARGINS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    });
    const file = await nativeFiles.cache.importFile(uri, getSharedFilePath(`${documentName}.pdf`));
    await nativeFiles.shareFile(file, 'application/pdf');
  },
};
