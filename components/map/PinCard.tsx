import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityStatusTag, Button, Card, IconButton, Row, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useMapApp } from '@/hooks/use-map-app';
import { text } from '@/locales';
import type { MapActivity } from '@/store/queries/activity-map';
import { joinDetails } from '@/utils/format-text';

interface PinCardProps {
  activity: MapActivity;
  onOpen: () => void;
  onClose: () => void;
  /** Shown beside the status. */
  children?: ReactNode;
}

export function PinCard({ activity, onOpen, onClose, children }: PinCardProps): ReactElement {
  const openMapApp = useMapApp();
  const { name, code, wbsName, locationText, status, lat, lon } = activity;
  return (
    <Card style={styles.card}>
      <Stack gap="none" style={styles.titles}>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(code, wbsName, locationText)}
        </Text>
      </Stack>
      <Row isWrapping justify="space-between">
        <ActivityStatusTag status={status} />
        {children}
      </Row>
      <Row isWrapping>
        <Button variant="secondary" label={text.map.open} onPress={onOpen} style={styles.button} />
        {lat !== null && lon !== null && (
          <Button
            icon="navigate"
            label={text.map.navigate}
            onPress={() => void openMapApp({ lat, lon }, name)}
            style={styles.button}
          />
        )}
      </Row>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label={text.map.closeCard}
        onPress={onClose}
        style={styles.closeButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: SPACING.sm, padding: SPACING.md, gap: SPACING.sm },
  titles: { paddingRight: SPACING.xxl },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
