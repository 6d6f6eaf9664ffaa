import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, IconButton, ListCard, ListRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { validateCodeTypeValues } from '@/domain/definitions';
import { useStoredCodeValues } from '@/hooks/use-definitions';
import { text } from '@/locales';
import { groupBy } from '@/domain/collections';

interface CodeValueListProps {
  codeTypeId: string | undefined;
  values: string[];
  onChange: (values: string[]) => void;
}

export function CodeValueList({ codeTypeId, values, onChange }: CodeValueListProps): ReactElement {
  const storedValues = groupBy(useStoredCodeValues(codeTypeId).data ?? [], (value) => value);
  const [refusal, setRefusal] = useState<{ value: string; message: string } | null>(null);

  function removeValue(removedValue: string): void {
    const remainingValues = values.filter((value) => value !== removedValue);
    const violation = validateCodeTypeValues(remainingValues, storedValues.get(removedValue) ?? []);
    setRefusal(violation && { value: removedValue, message: violation.message });
    if (!violation) {
      onChange(remainingValues);
    }
  }

  return (
    <ListCard>
      {values.map((value) => {
        const activityCount = storedValues.get(value)?.length;
        return (
          <View key={value}>
            <ListRow
              title={value}
              hint={
                activityCount
                  ? text.planner.activityCount(activityCount)
                  : text.planner.codes.unused
              }
              trailingControl={
                <IconButton
                  icon="close"
                  color="onSurfaceVariant"
                  label={text.planner.removeItem(value)}
                  onPress={() => removeValue(value)}
                />
              }
            />
            {refusal?.value === value && (
              <View style={styles.refusal}>
                <FieldError message={refusal.message} />
              </View>
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  refusal: { paddingBottom: SPACING.md },
});
