import type { CoreServices } from './core-services';
import type { MediaServices } from './media-services';

/** The device capabilities that an entry point hands to the app. */
export type Services = CoreServices & MediaServices;
