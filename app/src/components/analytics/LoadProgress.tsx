import { ProgressBar } from '@/components/common';

export function LoadProgress({ progress }: { progress: number | null }) {
  return progress === null ? null : (
    <ProgressBar label="Adding up" fraction={progress} />
  );
}
