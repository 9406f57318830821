import type { Logger } from 'pino';

/** Tracks work that outlives its request, so that failures are logged and shutdown can wait. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  add(taskName: string, task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => this.logger.error({ error, taskName }, 'Background task failed'))
      .finally(() => this.pendingTasks.delete(trackedTask));
    this.pendingTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingTasks);
  }
}
