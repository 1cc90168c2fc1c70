import { amendReport, approveReport, reassignReport, returnReport } from '@/api/reports';
import type { Report } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { reloadOnRejection } from '@/lib/errors';
import { cacheReport, reportKeys } from '@/services/reports/report-cache';
import { deleteSupersededDraft, discardDraft } from '@/services/reports/report-reconciliation';

/** The writes that call the API directly. Each applies to the version that the member sees. */
export function useReportActions() {
  const department = useDepartmentServices();
  const { client, queryClient } = department;

  function awaitWrite<Result>(id: string | undefined, request: Promise<Result>) {
    return reloadOnRejection(request, () =>
      queryClient.invalidateQueries({ queryKey: reportKeys.detail(id) }),
    );
  }

  async function applyChange(id: string, request: Promise<Report>) {
    const report = await awaitWrite(id, request);
    cacheReport(queryClient, report);
    deleteSupersededDraft(department, report);
  }

  return {
    approveReport: ({ id, version }: Report) => applyChange(id, approveReport(client, id, version)),
    returnReport: ({ id, version }: Report, comment: string) =>
      applyChange(id, returnReport(client, id, { version, comment })),
    amendReport: ({ id, version }: Report, comment: string) =>
      applyChange(id, amendReport(client, id, { version, comment })),
    reassignReport: ({ id, version }: Report, authorId: string) =>
      applyChange(id, reassignReport(client, id, { version, authorId })),
    discardDraft: (incidentId: string, report: Report | undefined) =>
      awaitWrite(report?.id, discardDraft(department, incidentId, report)),
  };
}
