import { Alert } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

export function WarningAlert({ children }: { children: ReactNode }) {
  return (
    <Alert color="yellow" py="sm" icon={<TriangleAlert />}>
      {children}
    </Alert>
  );
}
