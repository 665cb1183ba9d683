import { SIGNATURE_VIEW_BOX } from '@shiftlark/domain/documents';
import { useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '@/components/common';
import { createThemedStyles, radii, useTheme } from '@/theme';

const { width: VIEW_WIDTH, height: VIEW_HEIGHT } = SIGNATURE_VIEW_BOX;

interface SignaturePadProps {
  /** SVG path data. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function SignaturePad({ value, onChange }: SignaturePadProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [activeStroke, setActiveStroke] = useState('');
  const gesture = useRef({ scale: 1, originX: 0, originY: 0, stroke: '' });

  function extendStroke({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    const { scale, originX, originY, stroke } = gesture.current;
    const toCoordinate = (offset: number, max: number) =>
      Math.round(Math.min(Math.max(offset * scale, 0), max));
    const point = `${toCoordinate(pageX - originX, VIEW_WIDTH)} ${toCoordinate(pageY - originY, VIEW_HEIGHT)}`;
    if (stroke.endsWith(`L${point}`)) return;
    gesture.current.stroke = `${stroke || `M${point}`}L${point}`;
    setActiveStroke(gesture.current.stroke);
  }

  function startStroke(event: GestureResponderEvent) {
    // On Android, locationX is relative to whichever view is under the finger, so later points use pageX.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(gesture.current, {
      originX: pageX - locationX,
      originY: pageY - locationY,
      stroke: '',
    });
    extendStroke(event);
  }

  function endStroke() {
    onChange((value ?? '') + gesture.current.stroke);
    setActiveStroke('');
  }

  return (
    <View>
      <View
        testID="signature-pad"
        style={styles.pad}
        onLayout={({ nativeEvent }) =>
          (gesture.current.scale = VIEW_WIDTH / nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        onResponderRelease={endStroke}
        onResponderTerminate={endStroke}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
          fill="none"
        >
          <Path
            d={`M40 ${VIEW_HEIGHT - 50}H${VIEW_WIDTH - 40}`}
            stroke={colors.inputOutline}
            strokeDasharray="6 8"
            strokeWidth={1.5}
          />
          <Path
            d={(value ?? '') + activeStroke}
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {value !== null && (
        <View style={styles.clearButton}>
          <Button
            label="Clear"
            variant="text"
            size="small"
            onPress={() => onChange(null)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    pointerEvents: 'box-only',
    userSelect: 'none',
    touchAction: 'none',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  clearButton: { position: 'absolute', top: 2, right: 2 },
}));
