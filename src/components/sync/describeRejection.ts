import { formatDayAndTime } from '@/domain/format/dates';
import { findProduct } from '@/domain/content/catalogue';
import { READING_FIELD_LABELS } from '@/domain/readings/waterTestForm';
import type { Content, Tub } from '@/domain/types';
import type { Entity, Mutation, QueueEntry, Rejection } from '@/services/sync/types';

interface RejectionContext {
  tubs: readonly Tub[];
  content: Content | undefined;
  now: Date;
}

export interface RejectionDescription {
  title: string;
  /** Tells the record from others of its kind. */
  detail: string;
  reason: string;
}

const ENTITY_LABELS: Record<Entity, string> = {
  settings: 'Your settings',
  tubs: 'Tub details',
  tests: 'Water test',
  plans: 'Action plan',
  steps: 'Plan step',
  completions: 'Care task',
  doses: 'Dose',
};

/** The fields that a user types or picks. */
const FIELD_LABELS: Record<string, string | undefined> = {
  ...READING_FIELD_LABELS,
  notes: 'Notes',
  testedAt: 'Date and time',
  name: 'Name',
  displayName: 'Name',
  region: 'Region',
  volumeLitres: 'Volume',
  fillDate: 'Fill date',
  amount: 'Amount',
};

function describeReason({ code, field, status }: Rejection): string {
  if (code === 'limit_exceeded') return 'Your account has as many tubs as it can hold.';
  if (status === 404) return "What it belongs to isn't in your account.";
  const fieldLabel = FIELD_LABELS[field?.split('.').at(-1) ?? ''];
  return fieldLabel
    ? `The "${fieldLabel}" entry couldn't be accepted.`
    : "Something in it couldn't be accepted.";
}

function describeRecord(
  mutation: Mutation,
  { content, now }: RejectionContext,
): string | undefined {
  if (mutation.operation === 'delete') return 'Deleted on this phone';
  const { entity, record } = mutation;
  switch (entity) {
    case 'tubs':
      return record.name;
    case 'tests':
      return formatDayAndTime(new Date(record.testedAt), now);
    case 'steps':
      return record.title;
    case 'completions':
      return content?.careTasks.find(({ id }) => id === record.taskId)?.title;
    case 'doses':
      return content && findProduct(content, record.productId)?.name;
    default:
      return `Changed ${formatDayAndTime(new Date(record.updatedAt), now)}`;
  }
}

export function describeRejection(
  { mutation, rejection }: QueueEntry,
  context: RejectionContext,
): RejectionDescription {
  const target = mutation.operation === 'delete' ? mutation : mutation.record;
  const tub = context.tubs.find(({ id }) => 'tubId' in target && id === target.tubId);
  return {
    title: ENTITY_LABELS[mutation.entity],
    detail: [describeRecord(mutation, context), tub?.name].filter(Boolean).join(' · '),
    reason: rejection ? describeReason(rejection) : '',
  };
}
