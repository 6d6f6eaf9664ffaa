import type { Activity, AssignmentRule } from './records';
import type { RuleViolation } from './rule-violation';

type Coordinates = Pick<Activity, 'lat' | 'lon'>;

export function validatePlannedDates(
  dates: Pick<Activity, 'plannedStart' | 'plannedFinish'>,
): RuleViolation | null {
  return dates.plannedFinish < dates.plannedStart
    ? { code: 'planned_finish_before_start', message: 'Planned finish is before the planned start' }
    : null;
}

/** `others` are not deleted, and include at least the activities that have the same code. */
export function validateActivityCodeUnique(
  activity: Pick<Activity, 'id' | 'projectId' | 'code'>,
  others: readonly Pick<Activity, 'id' | 'projectId' | 'code'>[],
): RuleViolation | null {
  const isInUse = others.some(
    (other) =>
      other.id !== activity.id &&
      other.projectId === activity.projectId &&
      other.code === activity.code,
  );
  return isInUse
    ? { code: 'activity_code_in_use', message: 'Another activity in this project has this ID' }
    : null;
}

export function validateCoordinates({ lat, lon }: Coordinates): RuleViolation | null {
  const isValid =
    lat === null || lon === null ? lat === lon : Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isValid
    ? null
    : {
        code: 'invalid_coordinates',
        message: 'Enter a latitude from -90 to 90 and a longitude from -180 to 180',
      };
}

/** A changed address clears the old coordinates, unless the patch gives new ones. */
export function resolveCoordinates(
  current: Coordinates & Pick<Activity, 'locationText'>,
  patch: Partial<Coordinates & Pick<Activity, 'locationText'>>,
): Coordinates {
  const isAddressChanged =
    patch.locationText !== undefined && patch.locationText !== current.locationText;
  const fallback = isAddressChanged ? { lat: null, lon: null } : current;
  return {
    lat: patch.lat === undefined ? fallback.lat : patch.lat,
    lon: patch.lon === undefined ? fallback.lon : patch.lon,
  };
}

export function validateAssignmentRule(
  rule: Pick<AssignmentRule, 'wbsId' | 'sourceResourceId'>,
): RuleViolation | null {
  return (rule.wbsId === null) === (rule.sourceResourceId === null)
    ? { code: 'invalid_assignment_rule', message: 'Choose either a WBS node or a resource' }
    : null;
}
