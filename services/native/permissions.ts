import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PermissionName, PermissionService } from '@/services/media-services';

type PermissionCall = () => Promise<{ granted: boolean }>;

// Write-only calendar access cannot move or delete an event.
const IS_CALENDAR_WRITE_ONLY = false;

const PERMISSION_CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  calendar: {
    get: () => getCalendarPermissions(IS_CALENDAR_WRITE_ONLY),
    request: () => requestCalendarPermissions(IS_CALENDAR_WRITE_ONLY),
  },
};

export function createNativePermissions(): PermissionService {
  return {
    isGranted: async (name) => (await PERMISSION_CALLS[name].get()).granted,
    request: async (name) => (await PERMISSION_CALLS[name].request()).granted,
    openSettings: () => Linking.openSettings(),
  };
}
