import { FakeNotifications } from '../../../dev/testing/FakeNotifications';
import { createNotificationScheduler } from './createNotificationScheduler';

function listWithIds(...ids) {
  return () => ids.map((id) => ({ id }));
}

let notifications;
let scheduler;

beforeEach(() => {
  notifications = new FakeNotifications();
  scheduler = createNotificationScheduler(notifications);
  jest.spyOn(notifications, 'schedule');
});

it('schedules the missing notifications and cancels the obsolete ones', async () => {
  await scheduler.reconcile(listWithIds('kept', 'obsolete'));
  await scheduler.reconcile(listWithIds('kept', 'new'));
  expect(await notifications.getScheduledIds()).toEqual(['kept', 'new']);
});

it('schedules a notification once when calls overlap', async () => {
  await Promise.all([
    scheduler.reconcile(listWithIds('timer')),
    scheduler.reconcile(listWithIds('timer')),
  ]);
  expect(notifications.schedule).toHaveBeenCalledTimes(1);
});

it('ends with the list of the last of overlapping calls', async () => {
  await Promise.all([
    scheduler.reconcile(listWithIds('first')),
    scheduler.reconcile(listWithIds('last')),
  ]);
  expect(await notifications.getScheduledIds()).toEqual(['last']);
});

it('leaves nothing scheduled when cancelAll is called during a reconciliation', async () => {
  await Promise.all([scheduler.reconcile(listWithIds('timer')), scheduler.cancelAll()]);
  expect(await notifications.getScheduledIds()).toEqual([]);
});

it('retries a failed notification on the next call', async () => {
  notifications.schedule.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(scheduler.reconcile(listWithIds('timer'))).rejects.toThrow('scheduling failed');
  await scheduler.reconcile(listWithIds('timer'));
  expect(await notifications.getScheduledIds()).toEqual(['timer']);
});
