import { useFleet } from '@/hooks/apparatus/use-apparatus';
import { useRoster } from '@/hooks/members/use-roster';
import type { ReportFormValues } from '@/lib/report-form';

/** Looks up the members and apparatus of values that the server has not resolved into a report. */
export function useReportReferences({ personnelIds, apparatusIds }: Partial<ReportFormValues>) {
  const { data: roster = [] } = useRoster();
  const { data: fleet = [] } = useFleet();
  return {
    personnel: roster.filter(({ id }) => personnelIds?.includes(id)),
    apparatus: fleet.filter(({ id }) => apparatusIds?.includes(id)),
  };
}
