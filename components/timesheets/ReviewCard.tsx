import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, QueryBoundary, Row, Skeleton, Stack, Text } from '@/components/ui';
import { useReviewCounts } from '@/hooks/use-approvals';
import { text } from '@/locales';

/** The planner's way into the approval queue. */
export function ReviewCard(): ReactElement {
  const navigation = useNavigation();
  const { approvals } = text.timesheets;
  return (
    <QueryBoundary query={useReviewCounts()} skeleton={<Skeleton cardCount={1} />}>
      {({ submittedCount, missingCount }) => (
        <Card variant="inverse">
          <Row isWrapping>
            <Stack gap="none" style={styles.texts}>
              <Text variant="cardTitle">{approvals.cardTitle(submittedCount)}</Text>
              <Text variant="caption">
                {missingCount > 0 ? approvals.cardMissing(missingCount) : approvals.cardNoneMissing}
              </Text>
            </Stack>
            <Button
              isCompact
              variant={submittedCount > 0 ? 'primary' : 'secondary'}
              label={approvals.review}
              onPress={() => navigation.navigate('Approvals')}
            />
          </Row>
        </Card>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 140 },
});
