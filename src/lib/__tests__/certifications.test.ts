import { buildRenewalValues, certificationFormSchema } from '@/lib/certification-form';
import { getExpiryState, listPredecessors } from '@/lib/certifications';

const TODAY = '2027-01-09';
const VALUES = {
  memberId: 'member-1',
  name: 'EMT Basic',
  issuer: 'National Registry',
  issuedOn: '2025-02-01',
  expiresOn: '2027-01-31',
  photoKey: 'photo-1',
};

test.each([
  ['2027-01-08', 'expired'],
  ['2027-01-09', 'expiring'],
  ['2027-03-10', 'expiring'],
  ['2027-03-11', 'valid'],
  [null, 'valid'],
])('on 2027-01-09, an expiresOn of %s is %s', (expiresOn, expected) => {
  expect(getExpiryState({ expiresOn, supersededById: null }, TODAY)).toBe(expected);
});

test('a renewed certification is superseded after its expiry date too', () => {
  expect(getExpiryState({ expiresOn: '2026-01-01', supersededById: 'renewal-1' }, TODAY)).toBe(
    'superseded',
  );
});

test('predecessors follow the renewal chain, latest first', () => {
  const certifications = [
    { id: 'first', supersededById: 'second' },
    { id: 'unrelated', supersededById: null },
    { id: 'second', supersededById: 'third' },
  ];

  expect(listPredecessors(certifications, 'third').map(({ id }) => id)).toEqual([
    'second',
    'first',
  ]);
});

test('a certification may expire on its issue date', () => {
  expect(certificationFormSchema.safeParse({ ...VALUES, expiresOn: VALUES.issuedOn }).success).toBe(
    true,
  );
});

test('a renewal starts today, with the previous term and no photo', () => {
  expect(buildRenewalValues(VALUES, TODAY)).toEqual({
    ...VALUES,
    issuedOn: TODAY,
    expiresOn: '2029-01-09',
    photoKey: null,
  });
});

test('the renewal of a certification without an expiry has none', () => {
  expect(buildRenewalValues({ ...VALUES, expiresOn: null }, TODAY).expiresOn).toBeNull();
});
