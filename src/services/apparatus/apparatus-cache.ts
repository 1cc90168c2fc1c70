export const apparatusKeys = {
  all: ['apparatus'],
  fleet: ['apparatus', 'fleet'],
  detail: (id: string) => ['apparatus', id, 'detail'],
  removalPreview: (id: string) => ['apparatus', id, 'removal-preview'],
  equipment: (id: string) => ['apparatus', id, 'equipment'],
  defects: (id: string) => ['apparatus', id, 'defects'],
  checks: (id: string) => ['apparatus', id, 'checks'],
  check: (id: string, checkId: string) => ['apparatus', id, 'check', checkId],
  maintenance: (id: string) => ['apparatus', id, 'maintenance'],
  maintenanceTotals: (id: string) => ['apparatus', id, 'maintenance-totals'],
};
