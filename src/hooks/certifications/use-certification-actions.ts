import {
  createCertification,
  deleteCertification,
  renewCertification,
  updateCertification,
} from '@/api/certifications';
import type { Certification } from '@/api/schema';
import { useRecordCache } from '@/hooks/common/use-record-cache';
import { useRepeatableCreate } from '@/hooks/common/use-repeatable-create';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { buildCertificationChanges, type CertificationFormValues } from '@/lib/certification-form';
import { hasChanges } from '@/lib/changed-fields';

import { certificationKeys } from './use-certifications';

/** Each action rejects when offline. */
export function useCertificationActions() {
  const { client } = useDepartmentServices();
  const { cacheSave, cacheDeletion } = useRecordCache(certificationKeys);
  const runCreate = useRepeatableCreate();

  return {
    async saveChanges(original: Certification, values: CertificationFormValues) {
      const changes = buildCertificationChanges(original, values);
      if (hasChanges(changes)) await cacheSave(updateCertification(client, original.id, changes));
    },

    addCertification(id: string, fields: CertificationFormValues) {
      const createRecord = () => cacheSave(createCertification(client, { id, ...fields }));
      return runCreate({
        id,
        fields,
        createRecord,
        // PATCH cannot change `memberId`.
        updateRecord: (changes) =>
          changes.memberId
            ? deleteCertification(client, id).then(createRecord)
            : cacheSave(updateCertification(client, id, changes)),
      });
    },

    renewCertification: (previousId: string, id: string, fields: CertificationFormValues) =>
      runCreate({
        id,
        fields,
        createRecord: () => cacheSave(renewCertification(client, previousId, { id, ...fields })),
        updateRecord: (changes) => cacheSave(updateCertification(client, id, changes)),
      }),

    deleteCertification: (id: string) => cacheDeletion(id, deleteCertification(client, id)),
  };
}
