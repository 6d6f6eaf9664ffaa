import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Timestamp } from '@/domain/dates';
import type { FieldValues } from '@/store/database/schema/sync';
import { formatFieldValue, getFieldLabel, type NamesById } from '@/utils/field-values';
import { formatDateTime } from '@/utils/format-date';

interface ValuePanelProps {
  title: string;
  editedAt: Timestamp | Date | undefined;
  fields: string[];
  values: FieldValues;
  namesById: NamesById;
}

/** The text is selectable, so that a note can be copied before its version is dropped. */
export function ValuePanel({
  title,
  editedAt,
  fields,
  values,
  namesById,
}: ValuePanelProps): ReactElement {
  return (
    <Card variant="inset" style={styles.panel}>
      <View accessible>
        <Text variant="captionStrong">{title}</Text>
        {editedAt ? <Text variant="caption">{formatDateTime(editedAt)}</Text> : null}
      </View>
      {fields.map((field, index) => {
        const isHeadline = index === 0 && typeof values[field] === 'number';
        return (
          <View key={field} accessible>
            <Text
              selectable
              variant={isHeadline ? 'display' : 'bodyStrong'}
              style={isHeadline && styles.headline}
            >
              {formatFieldValue(field, values[field], namesById)}
            </Text>
            <Text variant="caption">{getFieldLabel(field)}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexBasis: 0, gap: SPACING.sm },
  headline: { fontSize: 32, lineHeight: 38 },
});
