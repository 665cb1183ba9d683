import { getErrorText } from '@shiftlark/api';
import { removeDuplicates } from '@shiftlark/domain/common';
import { describeWarning, type ShiftAssessment } from '@shiftlark/domain/rota';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { IconText } from '@/components/common';

/** Renders one line for the blocker and for each warning, as siblings in its parent. */
export function WarningList({
  blocker,
  warnings = [],
}: Partial<ShiftAssessment>) {
  return (
    <>
      {blocker && (
        <IconText icon={CircleAlert} color="danger">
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
