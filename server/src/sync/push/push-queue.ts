import { MAX_PUSH_CHANGE_COUNT } from '../../../../domain/limits';
import {
  runWriteTransaction,
  SYSTEM_AUTHOR,
  type WriteDependencies,
} from '../write/write-transaction';
import { applyPushes, type AppliedPush, type Push } from './apply-pushes';

interface QueuedPush extends Push {
  resolve(appliedPush: AppliedPush): void;
  reject(error: unknown): void;
}

/**
 * Group commit: the pushes that arrive during one write transaction share the next. They would wait
 * for the write lock anyway; here they hold no connection meanwhile, and share its round trips.
 */
export class PushQueue {
  private readonly waitingPushes: QueuedPush[] = [];
  private isDraining = false;

  constructor(private readonly dependencies: WriteDependencies) {}

  /** Resolves after the commit. */
  submit(push: Push): Promise<AppliedPush> {
    return new Promise((resolve, reject) => {
      this.waitingPushes.push({ ...push, resolve, reject });
      if (!this.isDraining) {
        void this.drain();
      }
    });
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    while (this.waitingPushes.length > 0) {
      const group = this.takeGroup();
      try {
        const appliedPushes = await runWriteTransaction(
          this.dependencies,
          SYSTEM_AUTHOR,
          (writer) => applyPushes(writer, group),
        );
        appliedPushes.forEach((appliedPush, index) => group[index]?.resolve(appliedPush));
      } catch (error) {
        group.forEach((push) => push.reject(error));
      }
    }
    this.isDraining = false;
  }

  /** A group holds no more changes than the largest push, which bounds the time under the lock. */
  private takeGroup(): QueuedPush[] {
    let changeCount = 0;
    const overflowIndex = this.waitingPushes.findIndex((push) => {
      changeCount += push.changes.length;
      return changeCount > MAX_PUSH_CHANGE_COUNT;
    });
    const pushCount = overflowIndex === -1 ? this.waitingPushes.length : Math.max(overflowIndex, 1);
    return this.waitingPushes.splice(0, pushCount);
  }
}
