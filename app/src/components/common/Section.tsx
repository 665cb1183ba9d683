import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Secondary text opposite the title. */
  detail?: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

/** Its top margin and a screen's gap add up to the section spacing. */
export function Section({ title, detail, action, children }: SectionProps) {
  return (
    <Column style={styles.section}>
      <Row>
        <Text variant="section" role="heading" aria-level={2} fill>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="secondary">
            {detail}
          </Text>
        ) : null}
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={styles.action}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.section - spacing.md },
  action: { marginVertical: -10, marginRight: -spacing.md },
});
