import type { MediaServices } from '@/services/media-services';

import { createNativeCalendar } from './calendar';
import { createNativeDocuments } from './documents';
import { createNativeFiles } from './files';
import { createNativeMediaPicker } from './media-picker';
import { createNativePermissions } from './permissions';

export function createNativeMediaServices(): MediaServices {
  return {
    permissions: createNativePermissions(),
    mediaPicker: createNativeMediaPicker(),
    files: createNativeFiles(),
    documents: createNativeDocuments(),
    calendar: createNativeCalendar(),
  };
}
