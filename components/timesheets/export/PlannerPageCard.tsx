import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { Card, IconButton, Row, Stack, Text } from '@/components/ui';
import { useToast } from '@/hooks/use-toast';
import { text } from '@/locales';

export function PlannerPageCard({ serverAddress }: { serverAddress: string }): ReactElement {
  const showToast = useToast();
  const exportText = text.timesheets.export;
  const pageAddress = `${serverAddress}/planner`;

  function shareAddress(): void {
    Share.share({ message: pageAddress }).catch(() =>
      showToast({ message: exportText.shareAddressFailed }),
    );
  }

  return (
    <Card>
      <Row>
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong" selectable>
            {pageAddress}
          </Text>
          <Text variant="caption">{exportText.webPageHint}</Text>
        </Stack>
        <IconButton
          variant="secondary"
          icon="share-outline"
          label={exportText.shareAddress}
          onPress={shareAddress}
        />
      </Row>
    </Card>
  );
}
