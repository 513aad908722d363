import { Path } from 'react-native-svg';
import type { ClotCurve } from '../../../domain/curve/buildClotCurve';
import { buildCurvePath, type CurveFrame } from '../../../domain/curve/curvePath';

interface Props {
  curve: ClotCurve;
  frame: CurveFrame;
  color: string;
  strokeWidth: number;
  testID?: string;
}

/** A clot curve inside an `<Svg>`; dashed when any input was estimated. */
export function CurveTrace({ curve, frame, color, strokeWidth, testID }: Props) {
  const { outline, area } = buildCurvePath(curve, frame);
  const isEstimated = curve.missingParams.length > 0;
  return (
    <>
      <Path d={area} fill={color} fillOpacity={isEstimated ? 0.1 : 0.2} />
      <Path
        d={outline}
        testID={testID}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeDasharray={isEstimated ? [strokeWidth * 2.5, strokeWidth * 2] : undefined}
      />
    </>
  );
}
