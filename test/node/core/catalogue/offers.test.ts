import { groupOffers, isOfferIncluded, type OfferKind } from '@tracker/core/catalogue';
import { expect, test } from 'vitest';

function createOffer(kind: OfferKind, serviceId: number) {
  return { kind, provider_id: serviceId, provider_name: `Service ${serviceId}`, logo_url: null };
}

test('groups follow the display order, and empty ones are left out', () => {
  const groups = groupOffers([createOffer('buy', 1), createOffer('subscription', 2)], []);
  expect(groups.map((group) => group.kind)).toEqual(['subscription', 'buy']);
});

test("the member's services come first in a group", () => {
  const offers = [1, 2, 3].map((serviceId) => createOffer('subscription', serviceId));
  const [group] = groupOffers(offers, [3]);
  expect(group?.offers.map((offer) => offer.provider_id)).toEqual([3, 1, 2]);
});

test.each([
  ['subscription', 1, true],
  ['free', 1, true],
  ['rent', 1, false],
  ['subscription', 2, false],
] as const)(
  'with service 1, a %s offer of service %i is included: %s',
  (kind, serviceId, expected) => {
    expect(isOfferIncluded(createOffer(kind, serviceId), [1])).toBe(expected);
  },
);
