export { ServersScreen as default } from '../../../../features/media-servers/index.ts';
