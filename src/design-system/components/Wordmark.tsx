import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { BRAND_GRADIENT } from '../tokens';
import { FONT_FAMILY } from '../typography';
import { AppText } from './AppText';
import { Row } from './Stack';

export const PRODUCT_NAME = 'Clotline';

const MARK_PATH =
  'M1 15h11c4-7.5 11-12 21-12h11a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3H33c-10 0-17-4.5-21-12H1a1 1 0 0 1 0-2z';

export function Wordmark({ fontSize = 15 }: { fontSize?: number }) {
  const gradientId = useId();
  return (
    <Row gap="xs">
      <Svg aria-hidden width={fontSize * 1.5} height={fontSize} viewBox="0 0 48 32">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={BRAND_GRADIENT[0]} />
            <Stop offset="1" stopColor={BRAND_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Path d={MARK_PATH} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText
        allowFontScaling={false}
        style={{ fontFamily: FONT_FAMILY.bold, fontSize, lineHeight: fontSize * 1.3, letterSpacing: -0.3 }}
      >
        {PRODUCT_NAME}
      </AppText>
    </Row>
  );
}
