import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, type Tone } from '@/theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

export function ListTitle({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="label"
      weight="semibold"
      color="secondary"
      role="heading"
      aria-level={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A rounded surface with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      {title ? <ListTitle title={title} /> : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text
          variant="caption"
          weight="regular"
          color="secondary"
          style={styles.footnote}
        >
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Must not be interactive if the row has `onPress`. */
  trailing?: ReactNode;
  badgeCount?: number;
  onPress?: () => unknown;
  hasChevron?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  badgeCount,
  onPress,
  isDestructive,
  hasChevron = Boolean(onPress) && !isDestructive,
  accessibilityLabel,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} />
        ))}
      <TitleBlock
        fill
        title={title}
        description={description}
        color={isDestructive ? 'danger' : 'default'}
      />
      {trailing}
      <Badge count={badgeCount} />
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A `ListRow` in its own card, for a virtualised list. */
export function ListRowCard({
  edgeTone,
  ...rowProps
}: ListRowProps & { edgeTone?: Tone }) {
  return (
    <Card tone={edgeTone} style={useStyles().rowCard}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginTop: spacing.md, marginHorizontal: spacing.xs },
  footnote: { marginHorizontal: spacing.xs },
  group: {
    overflow: 'hidden',
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.surfaceVariant },
  rowCard: { padding: 0, paddingLeft: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.card,
  },
}));
