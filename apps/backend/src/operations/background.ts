import type { Logger } from 'pino';

type Job = () => Promise<unknown>;

/** Work that no reply waits for. A failure is logged under the job's name. */
export interface Background {
  run(name: string, job: Job): void;
  repeat(name: string, everyMilliseconds: number, job: Job): void;
  /** Resolves once the jobs that are running now have ended. */
  flush(): Promise<void>;
  /** Stops the repeats and waits for what is under way. */
  stop(): Promise<void>;
}

export function createBackground(logger: Logger): Background {
  const running = new Set<Promise<unknown>>();
  const timers: NodeJS.Timeout[] = [];

  function run(name: string, job: Job): void {
    const work = job()
      .catch((error: unknown) => logger.error({ err: error, job: name }, 'background job failed'))
      .finally(() => running.delete(work));
    running.add(work);
  }

  async function flush(): Promise<void> {
    await Promise.all(running);
  }

  return {
    run,
    flush,
    repeat(name, everyMilliseconds, job) {
      // The wait starts again when a round ends, so slow rounds never overlap.
      const round: Job = () => job().finally(() => timer.refresh());
      const timer = setTimeout(() => run(name, round), everyMilliseconds);
      timers.push(timer);
    },
    async stop() {
      timers.forEach(clearTimeout);
      await flush();
    },
  };
}
