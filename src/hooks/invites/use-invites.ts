import { useMutation } from '@tanstack/react-query';

import { createInvite } from '@/api/invites';
import type { CreateInviteRequest } from '@/api/schema';
import { useDepartmentServices } from '@/hooks/departments/use-department';

export function useCreateInvite() {
  const { client } = useDepartmentServices();
  return useMutation({
    mutationFn: (request: CreateInviteRequest) => createInvite(client, request),
  });
}
