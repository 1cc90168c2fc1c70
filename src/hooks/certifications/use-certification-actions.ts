import {
  createCertification,
  deleteCertification,
  renewCertification,
  updateCertification,
} from '@/api/certifications';
import type { Certification } from '@/api/schema';
import { useRecordCache } from '@/hooks/common/use-record-cache';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { buildCertificationChanges, type CertificationFormValues } from '@/lib/certification-form';
import { hasChanges } from '@/lib/changed-fields';

import { certificationKeys } from './use-certifications';

/**
 * Each action rejects when offline. A create or a renewal that repeats an `id`, after a lost
 * response, returns the first attempt's record, so the action then saves what has changed since.
 */
export function useCertificationActions() {
  const { client } = useDepartmentServices();
  const { cacheSave, cacheDeletion } = useRecordCache(certificationKeys);

  async function saveChanges(stored: Certification, values: CertificationFormValues) {
    const changes = buildCertificationChanges(stored, values);
    if (hasChanges(changes)) await cacheSave(updateCertification(client, stored.id, changes));
  }

  return {
    saveChanges,

    async addCertification(id: string, values: CertificationFormValues) {
      const createRecord = () => cacheSave(createCertification(client, { id, ...values }));
      const stored = await createRecord();
      if (stored.memberId === values.memberId) return saveChanges(stored, values);
      // PATCH cannot change `memberId`.
      await deleteCertification(client, id);
      await createRecord();
    },

    async renewCertification(previousId: string, id: string, values: CertificationFormValues) {
      const stored = await cacheSave(renewCertification(client, previousId, { id, ...values }));
      await saveChanges(stored, values);
    },

    deleteCertification: (id: string) => cacheDeletion(id, deleteCertification(client, id)),
  };
}
