import { useState, type ReactElement } from 'react';

import { getResourceName } from '@/components/planner/options';
import { Button, ConfirmSheet, FieldError, Row, Stack } from '@/components/ui';
import { validateAssignmentRule } from '@/domain/activity-planning';
import { useAssignInBulk, useUnassignInBulk } from '@/hooks/use-bulk-assignment';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { AssignmentScope, ScopeCoverage } from '@/store/queries/assignment-scopes';
import type { ResourceWithUser } from '@/store/queries/people';

const assignText = text.planner.assign;

interface AssignmentActionsProps {
  scope: AssignmentScope;
  people: ResourceWithUser[];
  coverage: ScopeCoverage | undefined;
  onDone: () => void;
}

export function AssignmentActions({
  scope,
  people,
  coverage,
  onDone,
}: AssignmentActionsProps): ReactElement {
  const { isLicenseInactive } = useProfile();
  const assignment = useAssignInBulk();
  const unassignment = useUnassignInBulk();
  const [isAsking, setIsAsking] = useState(false);
  const input = { scope, resourceIds: people.map(({ resource }) => resource.id) };
  const isDisabled =
    isLicenseInactive || people.length === 0 || validateAssignmentRule(scope) !== null;
  const assignedCount = input.resourceIds.reduce(
    (total, id) => total + (coverage?.assignedCounts[id] ?? 0),
    0,
  );

  function unassignPeople(): void {
    unassignment.save(input, () => {
      setIsAsking(false);
      onDone();
    });
  }

  return (
    <Stack>
      <FieldError message={assignment.saveError} />
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={assignText.unassign}
          isDisabled={isDisabled}
          onPress={() => setIsAsking(true)}
        />
        <Button
          isFlexible
          label={assignText.assign}
          isDisabled={isDisabled}
          isLoading={assignment.isSaving}
          onPress={() => assignment.save(input, onDone)}
        />
      </Row>
      <ConfirmSheet
        isVisible={isAsking}
        isDestructive
        title={assignText.unassignTitle(people.map(getResourceName).join(', '))}
        message={assignText.unassignMessage(assignedCount)}
        confirmLabel={assignText.confirmUnassign}
        isLoading={unassignment.isSaving}
        error={unassignment.saveError}
        onConfirm={unassignPeople}
        onCancel={() => setIsAsking(false)}
      />
    </Stack>
  );
}
