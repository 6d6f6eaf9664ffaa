import { Platform } from 'react-native';

import { text } from '@/locales';
import { createNavigationUrl } from '@/utils/navigation-url';
import { type Coordinates, formatCoordinates } from '@/utils/parse-location';

import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Returns a function that hands a destination to the device's map app. */
export function useMapApp(): (destination: Coordinates, label: string) => Promise<void> {
  const { linkOpener } = useServices();
  const showToast = useToast();
  return async (destination, label) => {
    const isOpened = await linkOpener.openUrl(createNavigationUrl(Platform.OS, destination, label));
    if (!isOpened) {
      showToast({
        message: text.map.noMapApp(formatCoordinates(destination)),
        icon: 'alert-circle',
      });
    }
  };
}
