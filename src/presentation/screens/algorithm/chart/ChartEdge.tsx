import { Path, Text } from 'react-native-svg';
import { FONT_FAMILY, useColors, type ColorName } from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';
import type { Edge, EdgeState } from './buildEdges';

const LABEL_FONT_SIZE = 11;

const EDGE_APPEARANCES: Record<EdgeState, { color: ColorName; width: number; opacity: number }> = {
  plain: { color: 'secondary', width: 1.1, opacity: 0.85 },
  taken: { color: 'accent', width: 2.2, opacity: 1 },
  skipped: { color: 'secondary', width: 1, opacity: 0.35 },
};

export function ChartEdge({ edge: { state, linePath, arrowPath, label } }: { edge: Edge }) {
  const { t } = useLocalizer();
  const colors = useColors();
  const { color, width, opacity } = EDGE_APPEARANCES[state];
  return (
    <>
      <Path d={linePath} fill="none" stroke={colors[color]} strokeWidth={width} strokeOpacity={opacity} />
      {arrowPath && <Path d={arrowPath} fill={colors[color]} fillOpacity={opacity} />}
      {label && (
        <Text
          x={label.x}
          y={label.y}
          textAnchor={label.anchor}
          fontFamily={state === 'skipped' ? FONT_FAMILY.regular : FONT_FAMILY.semibold}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.headerSecondary}
        >
          {t(`algorithm.answer.${label.answer}`)}
        </Text>
      )}
    </>
  );
}
