import { G, Rect, Text } from 'react-native-svg';
import { RADIUS, useColors } from '../../../../design-system';
import type { PatternStatus } from '../../../../domain/algorithm/getPatternResult';
import type { NodeLayout } from './layoutNode';
import type { NodeAppearance } from './nodeAppearance';
import { StatusMark } from './StatusMark';

interface Props {
  node: NodeLayout;
  centerY: number;
  appearance: NodeAppearance;
  status?: PatternStatus | null;
  testID: string;
}

export function ChartNode({ node, centerY, appearance, status, testID }: Props) {
  const colors = useColors();
  const { x, width, height, lines } = node;
  return (
    <G transform={`translate(${x} ${centerY - height / 2})`} testID={testID}>
      <Rect
        width={width}
        height={height}
        rx={RADIUS.field}
        fill={colors[appearance.fill]}
        stroke={colors[appearance.stroke]}
        strokeWidth={appearance.strokeWidth}
        strokeDasharray={appearance.dashArray}
        strokeLinecap="round"
      />
      {lines.map(({ text, role, fontFamily, fontSize, baseline }) => (
        <Text
          key={baseline}
          x={width / 2}
          y={baseline}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={fontSize}
          fill={colors[appearance[role]]}
        >
          {text}
        </Text>
      ))}
      {status && <StatusMark status={status} x={width - 2} y={1} />}
    </G>
  );
}
