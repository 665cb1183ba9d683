import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Gives `children` an unpadded area of fixed height instead of a scroll view, for a virtualised list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(120));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={[
          styles.container,
          isFullHeight && styles.fullContainer,
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.header}>
            <Column gap={0} fill>
              <Text variant="section" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton
              icon={X}
              label="Close"
              color="secondary"
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          ) : null}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: {
    justifyContent: 'flex-end',
    marginBottom: 0,
    paddingTop: spacing.section,
  },
  container: { flexShrink: 1, maxHeight: '100%' },
  // On iOS, Paper's Surface is two views, and the inner one stretches with `height` but not with `flex`.
  fullContainer: { height: '100%' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
    backgroundColor: colors.background,
  },
  footer: { paddingTop: spacing.sm },
  header: { padding: spacing.md, paddingLeft: spacing.screen },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
}));
