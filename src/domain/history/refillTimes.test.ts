import type { CareTask, TaskCompletion } from '@/domain/types';
import { buildTub } from '../../../dev/testing/fixtures';
import { listRefillTimes } from './refillTimes';

const careTasks = [
  { id: 'drain', resetsDate: 'fillDate' },
  { id: 'deep-clean', resetsDate: 'lastFilterCleanDate' },
] as CareTask[];
const tub = buildTub({ fillDate: '2027-01-01' });
const lastRefillTime = new Date(2027, 0, 1);
const earlierTime = new Date(2026, 9, 3, 14, 30);

function listTimes(taskId: string, completedAt: Date | undefined) {
  const completion = { taskId, completedAt: completedAt?.toISOString() } as TaskCompletion;
  return listRefillTimes(tub, [completion], careTasks);
}

describe('listRefillTimes', () => {
  it('includes an earlier drain and the current fill date', () => {
    expect(listTimes('drain', earlierTime)).toEqual([earlierTime, lastRefillTime]);
  });

  it('counts a drain on the fill date once', () => {
    expect(listTimes('drain', new Date(2027, 0, 1, 16))).toEqual([lastRefillTime]);
  });

  it('ignores an unticked drain', () => {
    expect(listTimes('drain', undefined)).toEqual([lastRefillTime]);
  });

  it('ignores a task that does not reset the fill date', () => {
    expect(listTimes('deep-clean', earlierTime)).toEqual([lastRefillTime]);
  });
});
