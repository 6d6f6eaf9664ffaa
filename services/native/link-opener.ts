import { Linking } from 'react-native';

import type { LinkOpener } from '@/services/core-services';

export const nativeLinkOpener: LinkOpener = {
  // `canOpenURL` needs a manifest entry per scheme, whereas `openURL` rejects without a handler.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
