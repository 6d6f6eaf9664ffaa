import type { Entity } from '../../../../domain/entities';
import type { Role } from '../../../../domain/records';
import type { UserDevice } from '../events/event-server';
import type { LinkedRecord } from '../record-fields';

type WrittenRecord = LinkedRecord & { role?: Role; isLicenseActive?: boolean };

/** A set of users. Resources, activities and WBS nodes select no planner. */
export class UserSelection {
  isEveryone = false;
  includesPlanners = false;
  readonly userIds = new Set<string>();
  readonly resourceIds = new Set<string>();
  /** Selects the assignees of these activities. */
  readonly activityIds = new Set<string>();
  /** Selects the assignees of these activities and of their predecessors and successors. */
  readonly relatedActivityIds = new Set<string>();
  /** Stands for the activities under these WBS nodes, as in `relatedActivityIds`. */
  readonly wbsIds = new Set<string>();
}

function addIds(target: Set<string>, ...ids: (string | null | undefined)[]): void {
  for (const id of ids) {
    if (id) {
      target.add(id);
    }
  }
}

/** Collects who must be told about a transaction's writes, and whose visible set they change. */
export class Audience {
  readonly readers = new UserSelection();
  readonly resets = new UserSelection();
  readonly timesheetReaders = new UserSelection();
  readonly deactivatedUserIds = new Set<string>();
  readonly pushingDevices: UserDevice[] = [];

  addWrite(entity: Entity, previous: WrittenRecord | null, record: WrittenRecord): void {
    this.addReaders(entity, previous, record);
    this.addResets(entity, previous, record);
    if (entity === 'user' && !record.isLicenseActive) {
      this.deactivatedUserIds.add(record.id);
    }
  }

  // Nobody reads a new activity, WBS node or project until an assignment resets their feed.
  private addReaders(
    entity: Entity,
    previous: WrittenRecord | null,
    record: WrittenRecord & { wbsRootId?: string },
  ): void {
    const { readers } = this;
    switch (entity) {
      case 'star':
        return addIds(readers.userIds, record.userId);
      case 'timesheet':
      case 'timeEntry':
        this.timesheetReaders.includesPlanners = true;
        return addIds(this.timesheetReaders.resourceIds, record.resourceId);
      case 'organization':
      case 'resource':
      case 'codeType':
      case 'udfDef':
        readers.isEveryone = true;
        break;
      case 'user':
        readers.userIds.add(record.id);
        break;
      case 'project':
        addIds(readers.wbsIds, previous && record.wbsRootId);
        break;
      case 'wbsNode':
        addIds(readers.wbsIds, previous?.id);
        break;
      case 'activity':
        addIds(readers.relatedActivityIds, previous?.id);
        break;
      case 'assignmentRule':
        break;
      default:
        addIds(readers.activityIds, record.activityId, record.predecessorId, record.successorId);
    }
    readers.includesPlanners = true;
  }

  private addResets(entity: Entity, previous: WrittenRecord | null, record: WrittenRecord): void {
    const { resets } = this;
    const hasChanged = (...fields: (keyof WrittenRecord)[]): boolean =>
      fields.some((field) => previous?.[field] !== record[field]);

    if (entity === 'assignment' && hasChanged('isDeleted', 'resourceId', 'activityId')) {
      addIds(resets.resourceIds, previous?.resourceId, record.resourceId);
    }
    if (entity === 'relationship' && hasChanged('isDeleted', 'predecessorId', 'successorId')) {
      addIds(resets.activityIds, previous?.predecessorId, previous?.successorId);
      addIds(resets.activityIds, record.predecessorId, record.successorId);
    }
    if (entity === 'activity' && previous && hasChanged('isDeleted', 'wbsId')) {
      resets.relatedActivityIds.add(record.id);
    }
    if (entity === 'wbsNode' && previous && hasChanged('parentId')) {
      resets.wbsIds.add(record.id);
    }
    if (entity === 'user' && previous && hasChanged('role', 'resourceId')) {
      resets.userIds.add(record.id);
    }
  }
}
