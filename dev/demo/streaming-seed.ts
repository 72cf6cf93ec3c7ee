import { updateProfileRoute } from '@tracker/core/account';
import { DEMO_REGION, type DemoSeed } from './context.ts';

const SUBSCRIPTION_COUNT = 2;

/** Subscriptions to the region's most prominent services. */
export const streamingSeed: DemoSeed = {
  name: 'streaming',
  async run({ catalogue }, demo) {
    const services = await catalogue.listStreamingServices(DEMO_REGION, 'live');
    const serviceIds = services.slice(0, SUBSCRIPTION_COUNT).map((service) => service.provider_id);
    await demo.api.callRoute(updateProfileRoute, { body: { streaming_services: serviceIds } });
  },
};
