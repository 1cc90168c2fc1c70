import { buildIncident } from '@test/builders';
import { buildPrePlan } from '@test/pre-plan-builders';

import { listIncidentPrePlans } from '../pre-plans';

describe('listIncidentPrePlans', () => {
  const shop = buildPrePlan({ buildingKey: '418 alder st' });
  const apartment = buildPrePlan({ buildingKey: '418 alder st' });
  const neighbor = buildPrePlan({ buildingKey: '418 n alder st' });
  const prePlans = [shop, apartment, neighbor, buildPrePlan({ buildingKey: '' })];

  test('without a link, returns every pre-plan in the building', () => {
    expect(listIncidentPrePlans(prePlans, buildIncident({ buildingKey: '418 alder st' }))).toEqual([
      shop,
      apartment,
    ]);
  });

  test('a link selects the building and comes first', () => {
    const incident = buildIncident({
      buildingKey: neighbor.buildingKey,
      occupancyId: apartment.occupancyId,
    });

    expect(listIncidentPrePlans(prePlans, incident)).toEqual([apartment, shop]);
  });

  test('an empty building key matches nothing', () => {
    expect(listIncidentPrePlans(prePlans, buildIncident({ buildingKey: '' }))).toEqual([]);
  });
});
