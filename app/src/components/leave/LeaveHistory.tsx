import {
  formatDays,
  type LeaveEvent,
  type LeaveRequest,
} from '@shiftlark/domain/leave';
import { HistorySection, type HistoryItem } from '@/components/common';
import type { Tone } from '@/theme';

const EVENT_STYLES: Record<LeaveEvent['action'], [label: string, tone: Tone]> =
  {
    requested: ['Requested', 'primary'],
    recorded: ['Recorded', 'success'],
    approved: ['Approved', 'success'],
    rejected: ['Rejected', 'danger'],
    cancelled: ['Cancelled', 'neutral'],
    restored: ['Days given back', 'pink'],
  };

export function LeaveHistory({
  request: { events, status },
}: {
  request: LeaveRequest;
}) {
  const items = events.map(
    ({ action, actorName, at, note, days }, index): HistoryItem => {
      const [label, tone] = EVENT_STYLES[action];
      const previousDays = events[index - 1]?.days ?? days;
      const lines = [
        previousDays !== days &&
          `Changed from ${previousDays} to ${formatDays(days)}`,
        note && `“${note}”`,
      ];
      return {
        title: `${label} by ${actorName}`,
        description: lines.filter(Boolean).join('\n'),
        at,
        tone,
      };
    },
  );
  if (status === 'pending')
    items.push({ title: 'Waiting for a manager', tone: 'warning' });
  return <HistorySection items={items} />;
}
