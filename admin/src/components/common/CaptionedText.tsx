import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface CaptionedTextProps {
  caption: ReactNode;
  children: ReactNode;
}

export function CaptionedText({ caption, children }: CaptionedTextProps) {
  return (
    <div style={{ overflowWrap: 'anywhere' }}>
      <Text size="sm" fw={500}>
        {children}
      </Text>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </div>
  );
}
