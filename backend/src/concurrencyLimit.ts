import { ApiError } from './ApiError';

export type ConcurrencyLimit = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Rejects a task beyond `maxTaskCount` with `overloaded`. There is no queue, so the rejection is immediate. */
export function createConcurrencyLimit(taskName: string, maxTaskCount: number): ConcurrencyLimit {
  let activeTaskCount = 0;

  return async (runTask) => {
    if (activeTaskCount >= maxTaskCount) {
      throw new ApiError(
        'overloaded',
        `The limit of ${maxTaskCount} concurrent ${taskName} tasks is reached`,
      );
    }
    activeTaskCount += 1;
    try {
      return await runTask();
    } finally {
      activeTaskCount -= 1;
    }
  };
}
