import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Text, or a `HeaderSelect`. */
  subtitle?: string | ReactElement;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons or a small text button, opposite the title. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  isTab,
}: ScreenHeaderProps & { isTab: boolean }) {
  const navigation = useNavigation();
  return (
    <Row style={[styles.header, isTab && styles.tabHeader]} gap={spacing.xs}>
      {!isTab && (
        <IconButton
          icon={ArrowLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      <Row gap={spacing.md} fill>
        {leading}
        <Column gap={0} fill>
          <Text
            variant={isTab && !leading ? 'title' : 'figure'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle && typeof subtitle === 'string' ? (
            <Text
              variant="small"
              color="secondary"
              numberOfLines={leading ? 1 : 2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : (
            subtitle || null
          )}
        </Column>
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: spacing.sm, paddingHorizontal: 10 },
  tabHeader: {
    minHeight: 68,
    paddingTop: spacing.card,
    paddingLeft: spacing.screen,
  },
});
