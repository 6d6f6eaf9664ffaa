import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/ui';
import { GUTTER } from '@/constants/theme';

interface ListBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** Gives the loading and failed states the gutters that a virtualized list brings itself. */
export function ListBoundary<Data>({ query, children }: ListBoundaryProps<Data>): ReactElement {
  return (
    <View style={[styles.container, query.data === undefined && styles.padded]}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  padded: { padding: GUTTER },
});
