import { randomUUID } from 'node:crypto';

export function submitTestIncident(user, fields = {}) {
  return user.api.submitIncident({
    id: randomUUID(),
    siteId: user.siteIds[0],
    location: 'Kitchen',
    description: 'A resident slipped on a wet floor.',
    ...fields,
  });
}

export function submitTestRefusedSale(user, fields = {}) {
  return user.api.submitRefusedSale({
    id: randomUUID(),
    siteId: user.siteIds[0],
    productCategory: 'alcohol',
    refusalReason: 'no_id',
    ...fields,
  });
}
