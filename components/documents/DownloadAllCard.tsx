import type { ReactElement } from 'react';

import { Button, Card, FieldError, ProgressBar, Stack, Text } from '@/components/ui';
import { useDocumentDownloads } from '@/hooks/use-documents';
import { text } from '@/locales';
import { formatFileSize } from '@/utils/format-media';

/** Renders nothing once the phone has every document of the user's open activities. */
export function DownloadAllCard({ activityId }: { activityId: string }): ReactElement | null {
  const { missingFiles, progress, failedCount, downloadAll } = useDocumentDownloads(activityId);
  if (missingFiles.length === 0) {
    return null;
  }
  const labels = text.documents;
  const totalBytes = missingFiles.reduce((sum, file) => sum + file.sizeBytes, 0);
  return (
    <Card variant="inverse">
      <Stack gap="xs">
        <Text variant="cardTitle">{labels.downloadAllTitle}</Text>
        <Text variant="caption" aria-live="polite">
          {progress
            ? labels.downloadProgress(progress.fileIndex, progress.fileCount)
            : labels.missingFiles(missingFiles.length, formatFileSize(totalBytes))}
        </Text>
      </Stack>
      {progress && <ProgressBar percent={(progress.fileIndex / progress.fileCount) * 100} />}
      <FieldError message={failedCount > 0 ? labels.downloadsFailed(failedCount) : null} />
      <Button
        icon="download-outline"
        label={labels.downloadAll}
        isLoading={progress !== null}
        onPress={downloadAll}
      />
    </Card>
  );
}
