import { View } from 'react-native';
import Svg, { ClipPath, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../components/theme';
import { forBuild, traceFigure } from './outline';

const [FULL_LENGTH, CLOSE_UP, FADE, HEADROOM] = [406, 150, 45, 6];

/** A level tape: its near half is drawn, and its far half dotted. */
function around(y, reach) {
  const half = (sweep) => `M${-reach},${y} A${reach},${2 + reach / 9} 0 0 ${sweep} ${reach},${y}`;
  return { tape: half(0), dotted: half(1) };
}

const JEANS = 'M-40,178 Q0,190 40,178 V368 H-40 Z';

const stop = (x, y) => `M${x - 4},${y} h8`;

/**
 * What to draw for each measurement: a `tape`, `dotted` guides, or the area of a `garment`.
 * `x` picks a distance by build, and `isClose` shows only the head and shoulders.
 */
const MARKS = {
  heightCm: (x, crown) => ({
    tape: `M-92,${crown} V394 ${stop(-92, crown)} ${stop(-92, 394)}`,
    dotted: `M-82,${crown} H0 M-82,394 H-26`,
  }),
  chestCm: (x) => around(116, x(31, 35)),
  waistCm: (x) => around(156, x(23.5, 29.5, 32)),
  hipsCm: (x) => around(202, x(37.5, 34.5, 34)),
  neckCm: (x) => ({ ...around(62, x(9.5, 12)), isClose: true }),
  headCm: (x) => ({ ...around(x(22, 22, -2), x(18, 18.5, 25.5)), isClose: true }),
  braSize: (x) => around(130, x(28, 33)),
  inseamCm: () => ({ tape: `M0,212 V394 ${stop(0, 212)} ${stop(0, 394)}` }),
  outseamCm: (x) => ({
    tape: `${stop(x(24, 30, 34), 156)} M${x(24, 30, 34)},156 C${x(27, 31, 35)},174 39,186 39,214 V394 ${stop(39, 394)}`,
    dotted: `M${x(-21, -27)},156 H20`,
  }),
  shoulderCm: (x) => ({ tape: `M${-x(37, 44)},77 v8 m0,-4 Q0,70 ${x(37, 44)},81 m0,-4 v8`, isClose: true }),
  sleeveCm: (x) => ({
    tape: `M0,64 v8 m0,-4 L${x(31, 38)},75 Q${x(42, 49)},78 ${x(43, 51)},98 L${x(52, 60)},152 L${x(63, 68.5)},205 m-4,1 l8,-2`,
  }),
  weightKg: () => ({ tape: 'M-38,396 H38 v6 H-38 Z' }),
  size: () => ({
    garment: 'M-15,66 Q0,100 15,66 L62,66 V116 L33,124 L38,186 Q0,194 -38,186 L-33,124 L-62,116 V66 Z',
  }),
  jeansWaist: (x) => ({ garment: JEANS, ...around(172, x(28, 30.5, 33)) }),
  jeansLength: () => ({ garment: JEANS, dotted: 'M48,212 V368', tape: `${stop(48, 212)} ${stop(48, 368)}` }),
  suitSize: () => ({ garment: 'M-13,62 L0,136 L13,62 H80 V196 L40,208 H8 L0,186 L-8,208 H-40 L-80,196 V62 Z' }),
  shoeSize: () => ({ garment: 'M-40,372 H40 V400 H-40 Z', dotted: 'M-42,383 a42,21 0 1 0 84,0 a42,21 0 1 0 -84,0' }),
};

/** A figure that shows where `field` is taken. The sentence beside it says the same, so screen readers skip it. */
export function BodyFigure({ field, build, height }) {
  const { body, head, crown, squat } = traceFigure(build);
  const { tape, dotted, garment, isClose } = MARKS[field]((...distances) => forBuild(build, ...distances), crown);
  const depth = isClose ? CLOSE_UP : FULL_LENGTH;
  const top = (crown - HEADROOM) * squat;
  const span = depth * squat - top;
  // Lines keep their weight on screen at any zoom.
  const point = span / height;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`${-depth / 4} ${top} ${depth / 2} ${span}`}>
        <G transform={`scale(1 ${squat})`}>
          <Ellipse cy={394} rx={52} ry={5} fill={colors.canvas} opacity={0.5} />
          <G fill={colors.divider} stroke={colors.idle} strokeWidth={1.2 * point} strokeLinejoin="round">
            <Path d={body} />
            <Path d={head} />
          </G>
          {garment && (
            <G>
              <Defs>
                <ClipPath id={field}>
                  <Path d={garment} />
                </ClipPath>
              </Defs>
              <Path
                d={body}
                clipPath={`url(#${field})`}
                fill={colors.accent}
                stroke={colors.accent}
                strokeWidth={1.2 * point}
              />
            </G>
          )}
          <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
            {dotted && <Path d={dotted} strokeWidth={1.2 * point} strokeDasharray={[point, 3.5 * point]} />}
            {tape && <Path d={tape} strokeWidth={3 * point} />}
          </G>
          {isClose && (
            <G>
              <Defs>
                <LinearGradient id="fade" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.surface} stopOpacity={0} />
                  <Stop offset="1" stopColor={colors.surface} />
                </LinearGradient>
              </Defs>
              <Rect x={-100} y={depth - FADE} width={200} height={FADE + 1} fill="url(#fade)" />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}
