import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchReport } from '@/api/reports';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { reportKeys } from '@/services/reports/report-sync';

export function useReport(id: string | undefined) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: reportKeys.detail(id),
    queryFn: id ? () => fetchReport(client, id) : skipToken,
  });
}
