import FilePen from 'lucide-react-native/icons/file-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Report } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { t } from '@/translations';

/** The reviewer's comment, which stays until approval, and the reason for an amendment. */
export function ReviewNotices({ report }: { report: Report }) {
  const { status, reviewer, reviewComment, amendmentReason } = report;
  const isReturned = status === 'returned';
  return (
    <>
      {reviewComment && status !== 'approved' ? (
        <Notice
          icon={Undo2}
          tone={isReturned ? 'danger' : 'neutral'}
          title={t(isReturned ? 'reports.review.returnedBy' : 'reports.review.returnedEarlierBy', {
            name: reviewer?.name ?? t('common.unknown'),
          })}
          message={reviewComment}
        />
      ) : null}
      {amendmentReason ? (
        <Notice
          icon={FilePen}
          tone="primary"
          title={t('reports.amend.label')}
          message={amendmentReason}
        />
      ) : null}
    </>
  );
}
