import { useState, type ReactElement } from 'react';

import {
  Button,
  FieldError,
  IconBadge,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  Stack,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useShareFile } from '@/hooks/use-local-file';
import { useIsOffline } from '@/hooks/use-sync-status';
import { useUploadActions, useWaitingUploads } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { Upload } from '@/store/queries/files';
import { formatFileSize } from '@/utils/format-media';
import { joinDetails } from '@/utils/format-text';

import { DeleteFileSheet } from './DeleteFileSheet';
import { APPEARANCE_BY_KIND, formatFileName } from './file-labels';
import { UploadBanner } from './UploadBanner';
import { UploadTag } from './UploadTag';

const MAX_SHOWN_COUNT = 20;

/** Sharing rescues a file that the server refuses, such as one of an unassigned activity. */
function FailedUploadActions({ upload }: { upload: Upload }): ReactElement {
  const { retryUploads } = useUploadActions();
  const shareFile = useShareFile(upload);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Stack gap="md" style={{ paddingBottom: SPACING.md }}>
      <FieldError message={upload.errorMessage} />
      <Row isWrapping>
        <Button isCompact label={text.media.retry} onPress={() => retryUploads([upload.id])} />
        <Button isCompact variant="secondary" label={text.media.share} onPress={shareFile} />
        <Button
          isCompact
          variant="secondary"
          label={text.common.delete}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {isDeleting && <DeleteFileSheet file={upload} onClose={() => setIsDeleting(false)} />}
    </Stack>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const name = formatFileName(upload);
  const hasFailed = upload.uploadState === 'failed';
  return (
    <>
      <ListRow
        leading={<IconBadge {...APPEARANCE_BY_KIND[upload.kind]} />}
        title={joinDetails(name, formatFileSize(upload.sizeBytes))}
        subtitle={joinDetails(upload.activityCode, upload.activityName)}
        trailing={!hasFailed && <UploadTag file={upload} name={name} />}
      />
      {hasFailed && <FailedUploadActions upload={upload} />}
    </>
  );
}

/** The upload queue of all activities, failed uploads first. Renders nothing while it is empty. */
export function WaitingUploads(): ReactElement | null {
  const uploads = useWaitingUploads().data ?? [];
  const isOffline = useIsOffline();
  if (uploads.length === 0) {
    return null;
  }
  const shownUploads = [
    ...uploads.filter((upload) => upload.uploadState === 'failed'),
    ...uploads.filter((upload) => upload.uploadState !== 'failed'),
  ].slice(0, MAX_SHOWN_COUNT);
  return (
    <Stack>
      <SectionHeader title={text.media.uploads} count={uploads.length} />
      {/* The screen has its own offline banner. */}
      {!isOffline && <UploadBanner uploads={uploads} />}
      <ListCard>
        {shownUploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </ListCard>
    </Stack>
  );
}
