import { Path, Text } from 'react-native-svg';
import { FONT_FAMILY, useColors, type ColorName } from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';
import type { Edge, EdgeState } from './buildEdges';

const LABEL_FONT_SIZE = 11;

interface EdgeAppearance {
  color: ColorName;
  width: number;
  opacity?: number;
  dashArray?: number[];
  labelFont: keyof typeof FONT_FAMILY;
}

const EDGE_APPEARANCES: Record<EdgeState, EdgeAppearance> = {
  plain: { color: 'secondary', width: 1.1, labelFont: 'semibold' },
  taken: { color: 'accent', width: 2.2, labelFont: 'semibold' },
  skipped: { color: 'secondary', width: 1, opacity: 0.35, labelFont: 'regular' },
  undecided: { color: 'accent', width: 2.2, dashArray: [2, 2], labelFont: 'regular' },
};

export function ChartEdge({ edge: { state, linePath, arrowPath, label } }: { edge: Edge }) {
  const { t } = useLocalizer();
  const colors = useColors();
  const { color, width, opacity, dashArray, labelFont } = EDGE_APPEARANCES[state];
  return (
    <>
      <Path
        d={linePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={width}
        strokeOpacity={opacity}
        strokeDasharray={dashArray}
      />
      {arrowPath && <Path d={arrowPath} fill={colors[color]} fillOpacity={opacity} />}
      {label && (
        <Text
          x={label.x}
          y={label.y}
          textAnchor={label.anchor}
          fontFamily={FONT_FAMILY[labelFont]}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.headerSecondary}
        >
          {t(`algorithm.answer.${label.answer}`)}
        </Text>
      )}
    </>
  );
}
