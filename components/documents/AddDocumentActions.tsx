import { useState, type ReactElement } from 'react';

import { Banner, Button, Row } from '@/components/ui';
import { useAddDocumentFile } from '@/hooks/use-documents';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';

import { AddLinkSheet } from './AddLinkSheet';

export function AddDocumentActions({ activityId }: { activityId: string }): ReactElement {
  const { isDemo } = useProfile();
  const addFile = useAddDocumentFile(activityId);
  const [isAddingLink, setIsAddingLink] = useState(false);
  const errorMessage = addFile.isError ? text.documents.pickerFailed : addFile.data;
  return (
    <>
      <Row>
        <Button
          isFlexible
          icon={isDemo ? 'document-attach-outline' : 'cloud-upload-outline'}
          label={isDemo ? text.documents.addFile : text.documents.uploadFile}
          isLoading={addFile.isPending}
          onPress={addFile.mutate}
        />
        <Button
          isFlexible
          variant="secondary"
          icon="link"
          label={text.documents.addLink}
          onPress={() => setIsAddingLink(true)}
        />
      </Row>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {isAddingLink && (
        <AddLinkSheet activityId={activityId} onClose={() => setIsAddingLink(false)} />
      )}
    </>
  );
}
