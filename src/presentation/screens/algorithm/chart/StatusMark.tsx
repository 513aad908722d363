import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../../design-system';
import type { PatternStatus } from '../../../../domain/algorithm/getPatternResult';
import { STATUS_APPEARANCES } from './nodeAppearance';

const RADIUS = 8;
const ICON_SIZE = 2 * RADIUS + 2;

/** A check, a pause, a question mark and a dash, about the origin. */
const GLYPH_PATHS: Record<PatternStatus, string> = {
  found: 'M-3.5 0.2l2.4 2.5l4.6 -5.2',
  deferred: 'M-1.9 -3v6M1.9 -3v6',
  notAssessable: 'M-2.1 -2a2.1 2.1 0 1 1 3.1 1.8q-1 0.5 -1 1.4M0 3.9v0.1',
  notFound: 'M-3 0h6',
};

/** For use inside an `Svg`, centered on `x`, `y`. */
export function StatusMark({ status, x, y }: { status: PatternStatus; x: number; y: number }) {
  const colors = useColors();
  const { fill, title } = STATUS_APPEARANCES[status];
  return (
    <G transform={`translate(${x} ${y})`} stroke={colors[title]}>
      <Circle r={RADIUS} fill={colors[fill]} />
      <Path
        d={GLYPH_PATHS[status]}
        fill="none"
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** The same mark beside ordinary text, which carries the accessible name. */
export function StatusIcon({ status }: { status: PatternStatus }) {
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <StatusMark status={status} x={ICON_SIZE / 2} y={ICON_SIZE / 2} />
      </Svg>
    </View>
  );
}
