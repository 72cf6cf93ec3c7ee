export { StreamingServicesScreen as default } from '../../../features/catalogue/index.ts';
