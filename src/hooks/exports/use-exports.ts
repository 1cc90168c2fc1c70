import { downloadArchive, downloadList, type ListExport } from '@/api/exports';
import { useMembership, useToday } from '@/hooks/departments/use-department';
import type { FileDownload } from '@/services/exports/file-downloads';

/** Returns a name such as `incidents 2027-01-09 Larch Hollow Fire`. */
function useBaseName(subject: string): string {
  return `${subject} ${useToday()} ${useMembership().department.name}`;
}

export function useListExport(listExport: ListExport): FileDownload {
  return {
    baseName: useBaseName(listExport.list),
    extension: 'csv',
    sendRequest: (client, overrides) => downloadList(client, listExport, overrides),
  };
}

export function useArchiveExport(): FileDownload {
  return { baseName: useBaseName('archive'), extension: 'zip', sendRequest: downloadArchive };
}
