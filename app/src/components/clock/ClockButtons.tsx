import {
  findTransitionViolation,
  PLATE_EVENT_TYPES,
  type ClockEventType,
  type ClockState,
} from '@shiftlark/domain/clock';
import type { LucideIcon } from 'lucide-react-native';
import Nfc from 'lucide-react-native/icons/nfc';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '@/components/common';
import type { ClockActions } from '@/hooks/clock/useClockActions';
import { useSession } from '@/hooks/common';
import {
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  useIsLargeText,
  useTheme,
  type Tone,
} from '@/theme';
import { CLOCK_ACTIONS } from './clock-presentation';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  /** `success` is filled: it is the main action during a break. */
  tone: Tone;
  /** Puts the icon above the label, so that three tiles fit a narrow phone. */
  isStacked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ActionTile({
  label,
  icon,
  tone,
  isStacked,
  isDisabled,
  onPress,
}: ActionTileProps) {
  const { colors, tones } = useTheme();
  const enabledColor = tone === 'success' ? 'onFill' : tone;
  const color = isDisabled ? 'neutral' : enabledColor;
  const backgroundColor =
    color === 'onFill' ? colors.successFill : tones[color].tint;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor },
        isStacked && styles.stacked,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="label"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Every action has a fixed position, so that a double tap cannot reach the opposite action. */
export function ClockButtons({
  state,
  actions,
}: {
  state: ClockState;
  actions: ClockActions;
}) {
  const { org, sites } = useSession();
  const isLargeText = useIsLargeText();
  const { pendingAttempt, startAttempt } = actions;
  const hasPlates =
    org.features.plateClock &&
    sites.some(({ plateIds }) => plateIds.length > 0);

  function getActionProps<Type extends ClockEventType>(type: Type) {
    const isOtherActionPending =
      pendingAttempt !== null && pendingAttempt.type !== type;
    return {
      ...CLOCK_ACTIONS[type],
      isDisabled:
        isOtherActionPending || findTransitionViolation(state, type) !== null,
      onPress: () => startAttempt(type),
    };
  }

  return (
    <>
      <Row gap={spacing.sm} align="stretch">
        <ActionTile {...getActionProps('break_start')} isStacked={hasPlates} />
        <ActionTile {...getActionProps('break_end')} isStacked={hasPlates} />
        {hasPlates && (
          <ActionTile
            label="Tap plate"
            icon={Nfc}
            tone="primary"
            isStacked
            isDisabled={pendingAttempt !== null}
            onPress={() => startAttempt(PLATE_EVENT_TYPES[state], 'plate')}
          />
        )}
      </Row>
      <Row gap={spacing.sm}>
        {(['in', 'out'] as const).map((type) => (
          <Button
            key={type}
            {...getActionProps(type)}
            {...(isLargeText && { icon: undefined })}
            size="large"
            fill
            isLoading={pendingAttempt?.type === type}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    padding: 6,
    borderRadius: radii.control,
  },
  stacked: { flexDirection: 'column', gap: 2 },
  disabled: { opacity: 0.5 },
});
