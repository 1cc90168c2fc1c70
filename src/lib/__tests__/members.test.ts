import { buildPhoneUrl } from '../members';

test.each([
  ['(715) 555-0142', 'tel:7155550142'],
  ['+1 (715) 555-0142', 'tel:+17155550142'],
  ['715-555-0142 x12', 'tel:7155550142'],
  ['715-555-0142 (24 hr)', 'tel:7155550142'],
  ['(715) 555-0142 (24/7)', 'tel:7155550142'],
])('the phone URL of %s is %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});
