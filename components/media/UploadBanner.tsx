import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSettings } from '@/hooks/use-settings';
import { useIsOffline } from '@/hooks/use-sync-status';
import { useNetworkState, useUploadActions } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { Upload } from '@/store/queries/files';

/** Says what the pending ones among `uploads` wait for, if that is the network. */
export function UploadBanner({ uploads }: { uploads: Upload[] }): ReactElement | null {
  const network = useNetworkState();
  const isOffline = useIsOffline();
  const { shouldUploadOnCellular } = useSettings();
  const { allowCellular } = useUploadActions();
  const pendingUploads = uploads.filter((upload) => upload.uploadState === 'pending');
  if (!network || pendingUploads.length === 0) {
    return null;
  }
  if (isOffline || !network.isConnected) {
    const message = text.media.waitingForConnection(pendingUploads.length);
    return <Banner tone="warning" icon="cloud-offline" message={message} />;
  }
  const wifiOnlyIds = pendingUploads.flatMap((upload) =>
    upload.isCellularAllowed ? [] : upload.id,
  );
  if (network.isWifi || shouldUploadOnCellular || wifiOnlyIds.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="wifi"
      message={text.media.waitingForWifi(wifiOnlyIds.length)}
      action={{ label: text.media.uploadNow, onPress: () => allowCellular(wifiOnlyIds) }}
    />
  );
}
