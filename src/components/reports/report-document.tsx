import type { Report } from '@/api/schema';
import { NerisSummary } from '@/components/neris/neris-summary';
import { buildStoredValues } from '@/lib/report-form';

import { ReportSections } from './report-sections';
import { ReportSummaryCard } from './report-summary-card';
import { ReviewNotices } from './review-notices';

/** The cards of a stored report, or of one of its revisions. */
export function ReportDocument({ report }: { report: Report }) {
  return (
    <>
      <ReportSummaryCard report={report} />
      <ReviewNotices report={report} />
      <ReportSections
        openedAt={report.incident.openedAt}
        values={buildStoredValues(report)}
        personnel={report.personnel}
        apparatus={report.apparatus}
      />
      <NerisSummary
        answers={report.neris}
        checklist={report.nerisChecklist}
        location={report.nerisPrefill?.location}
        callCreatedAt={report.incident.openedAt}
      />
    </>
  );
}
