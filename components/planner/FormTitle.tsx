import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailTitle } from '@/components/ui';
import { SPACING } from '@/constants/theme';

/** A title that scrolls with its form, level with the titles of the list screens. */
export function FormTitle({ title, overline }: { title: string; overline?: string }): ReactElement {
  return (
    <View style={styles.title}>
      <DetailTitle title={title} overline={overline} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
