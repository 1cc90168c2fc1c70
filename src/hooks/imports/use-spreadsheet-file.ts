import { useEffect, useState } from 'react';

import { SHARED_DIRECTORY, type StoredFile } from '@/adapters/files';
import { uploadSpreadsheet } from '@/api/imports';
import type { ImportEntityType } from '@/api/schema';
import { useAbortSignal } from '@/hooks/common/use-abort-signal';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { SPREADSHEET_MIME_TYPES } from '@/lib/imports';

/** Signing out deletes this directory, and with it a copy that a killed app left behind. */
const PICKED_FILE_PATH = `${SHARED_DIRECTORY}/picked-spreadsheet`;

/** Holds the phone's copy of a picked spreadsheet, and deletes it when the screen unmounts. */
export function useSpreadsheetFile() {
  const { client, device } = useDepartmentServices();
  const { files } = device.adapters;
  const { createSignal } = useAbortSignal();
  const [file, setFile] = useState<StoredFile>();
  const [uploadFraction, setUploadFraction] = useState<number>();

  useEffect(() => () => void files.cache.deleteFile(PICKED_FILE_PATH), [files]);

  return {
    file,
    /** Undefined unless an upload is in progress. */
    uploadFraction,

    /** Resolves to whether a file was picked. */
    async pickFile() {
      const picked = await files.pickFile(SPREADSHEET_MIME_TYPES);
      if (!picked) return false;
      const copy = await files.cache.importFile(picked.uri, PICKED_FILE_PATH);
      setFile({ ...copy, name: picked.name });
      return true;
    },

    async uploadFile(source: StoredFile, entityType: ImportEntityType) {
      // The server detects the format from the content.
      const part = await files.createFormPart(source, 'application/octet-stream');
      setUploadFraction(0);
      return uploadSpreadsheet(
        client,
        { entityType, file: part },
        { signal: createSignal(), onProgress: setUploadFraction },
      ).finally(() => setUploadFraction(undefined));
    },
  };
}
