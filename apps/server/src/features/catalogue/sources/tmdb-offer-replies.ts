import type { Offer, OfferKind, StreamingService, TitleOffers } from '@tracker/core/catalogue';
import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createOptionalRowsSchema, createRowsSchema, textSchema } from './lenient-schemas.ts';
import { logoUrlSchema } from './tmdb-images.ts';

const serviceRowSchema = z.object({
  provider_id: z.int32().positive(),
  provider_name: textSchema,
  logo_path: logoUrlSchema,
  display_priority: z.number().catch(Number.MAX_SAFE_INTEGER),
  display_priorities: z.record(z.string(), z.number()).catch({}),
});
type ServiceRow = z.infer<typeof serviceRowSchema>;

export const servicesReplySchema = z
  .object({ results: createRowsSchema(serviceRowSchema) })
  .transform(({ results }) => results);

/** Distinct services, the most prominent in `region` first. */
export function convertServices(rows: ServiceRow[], region: string): StreamingService[] {
  const sortedRows = sortBy(rows, [
    (row) => row.display_priorities[region] ?? row.display_priority,
  ]);
  return uniqBy(sortedRows, (row) => row.provider_id).map((row) => ({
    provider_id: row.provider_id,
    provider_name: row.provider_name,
    logo_url: row.logo_path,
  }));
}

/** Holds every region at once. A region without data is absent. */
export const offersReplySchema = z.object({ results: z.record(z.string(), z.unknown()) });

const serviceRowsSchema = createOptionalRowsSchema(serviceRowSchema);
const regionOffersSchema = z.object({
  link: z
    .url({ protocol: /^https$/ })
    .nullable()
    .catch(null),
  flatrate: serviceRowsSchema,
  free: serviceRowsSchema,
  ads: serviceRowsSchema,
  rent: serviceRowsSchema,
  buy: serviceRowsSchema,
});

export function convertOffers(
  reply: z.infer<typeof offersReplySchema> | null,
  region: string,
): TitleOffers {
  const offers = regionOffersSchema.safeParse(reply?.results[region]).data;
  if (!offers) return { providers: [], link: null };

  const createOffers = (kind: OfferKind, rows: ServiceRow[]): Offer[] =>
    convertServices(rows, region).map((service) => ({ ...service, kind }));
  return {
    providers: [
      ...createOffers('subscription', offers.flatrate),
      ...createOffers('free', [...offers.free, ...offers.ads]),
      ...createOffers('rent', offers.rent),
      ...createOffers('buy', offers.buy),
    ],
    link: offers.link,
  };
}
