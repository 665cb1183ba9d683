import { Button, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorAlert } from './ErrorAlert';

interface BatchControlsProps {
  progressLabel: string;
  /** The result of `useBatchRun`. */
  batch: {
    run: { isPending: boolean; error: unknown };
    progress: { completedCount: number; totalCount: number };
    stopRun: () => void;
  };
  /** The buttons, which a progress bar replaces during the run. */
  children: ReactNode;
}

export function BatchControls({
  progressLabel,
  batch: { run, progress, stopRun },
  children,
}: BatchControlsProps) {
  const { completedCount, totalCount } = progress;
  if (!run.isPending) {
    return (
      <>
        <ErrorAlert error={run.error} />
        <Group gap="sm">{children}</Group>
      </>
    );
  }
  return (
    <Group wrap="nowrap">
      <Text size="sm" fw={500} role="status">
        {progressLabel}: {completedCount} of {totalCount}
      </Text>
      <Progress
        flex={1}
        value={(100 * completedCount) / (totalCount || 1)}
        aria-label={progressLabel}
        animated
      />
      <Button variant="default" onClick={stopRun}>
        Stop
      </Button>
    </Group>
  );
}
