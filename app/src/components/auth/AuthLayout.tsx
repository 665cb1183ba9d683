import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme';
import { Column, IconTile, Text } from '../common';
import { BrandMark } from './BrandMark';

interface AuthLayoutProps {
  /** Without `heading`, the mark and the wordmark are shown. */
  heading?: { icon: LucideIcon; title: string };
  message: string;
  children?: ReactNode;
}

export function AuthLayout({ heading, message, children }: AuthLayoutProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + spacing.section },
        ]}
      >
        <Column gap={spacing.sm} style={styles.heading}>
          {heading ? (
            <IconTile icon={heading.icon} size={72} isRound />
          ) : (
            <BrandMark />
          )}
          <Text
            variant={heading ? 'title' : 'display'}
            color={heading ? 'default' : 'primary'}
            align="center"
            role="heading"
            style={styles.title}
          >
            {heading?.title ?? 'Shiftlark'}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.card,
    padding: spacing.section,
  },
  heading: { alignItems: 'center', marginBottom: spacing.md },
  title: { marginTop: spacing.sm },
});
