import { z } from 'zod';

/** In display order. `free` includes services paid for by advertising. */
export const OFFER_KINDS = ['subscription', 'free', 'rent', 'buy'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const streamingServiceSchema = z.object({
  /** TMDB's provider id, as stored in a profile's `streaming_services`. */
  provider_id: z.int(),
  provider_name: z.string(),
  logo_url: z.string().nullable(),
});
export type StreamingService = z.infer<typeof streamingServiceSchema>;

export const offerSchema = streamingServiceSchema.extend({ kind: z.enum(OFFER_KINDS) });
export type Offer = z.infer<typeof offerSchema>;

/** One title in one region. A service appears once for each kind of offer that it makes. */
export const titleOffersSchema = z.object({
  providers: z.array(offerSchema),
  /** A web page that links on to each service. */
  link: z.string().nullable(),
});
export type TitleOffers = z.infer<typeof titleOffersSchema>;

export interface OfferGroup {
  kind: OfferKind;
  offers: Offer[];
}

/** Whether a member with the services `serviceIds` can watch without paying more. */
export function isOfferIncluded(offer: Offer, serviceIds: readonly number[]): boolean {
  const isStreaming = offer.kind === 'subscription' || offer.kind === 'free';
  return isStreaming && serviceIds.includes(offer.provider_id);
}

/** The non-empty groups in display order, each with the services in `serviceIds` first. */
export function groupOffers(offers: Offer[], serviceIds: readonly number[]): OfferGroup[] {
  const sortedOffers = [
    ...offers.filter((offer) => serviceIds.includes(offer.provider_id)),
    ...offers.filter((offer) => !serviceIds.includes(offer.provider_id)),
  ];
  return OFFER_KINDS.map((kind) => ({
    kind,
    offers: sortedOffers.filter((offer) => offer.kind === kind),
  })).filter((group) => group.offers.length > 0);
}
