import { getErrorText } from '@shiftlark/api';
import { removeDuplicates } from '@shiftlark/domain/common';
import { describeWarning, type ShiftAssessment } from '@shiftlark/domain/rota';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconText } from '@/components/common';
import type { Tone } from '@/theme';

/** Renders one line for the blocker and for each warning, as siblings in its parent. */
export function WarningList({
  blocker,
  warnings = [],
  blockerTone = 'danger',
}: Partial<ShiftAssessment> & { blockerTone?: Tone }) {
  return (
    <>
      {blocker && (
        <IconText icon={CircleAlert} color={blockerTone}>
          {getErrorText(blocker)}
        </IconText>
      )}
      {removeDuplicates(warnings.map(describeWarning)).map((text) => (
        <IconText key={text} icon={TriangleAlert} color="warning">
          {text}
        </IconText>
      ))}
    </>
  );
}
