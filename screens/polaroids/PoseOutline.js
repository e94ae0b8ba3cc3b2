import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../components/theme';

// On a frame of 300 by 400. A pose seen from the front is drawn as its right half, and mirrored.
const HEAD = 'M150 72c38 0 60 27 60 68 0 48-29 88-60 88M210 140c16-8 12 30-5 35';
const SHOULDERS = 'M180 216c-1 24 0 38 8 45 16 13 52 18 68 33 14 14 20 60 22 106M188 261c-6 20-22 28-38 28';

const POSES = {
  face: { mirrored: `${HEAD}${SHOULDERS}M150 104c26 0 50 6 60 30` },
  hairUp: {
    mirrored: `${HEAD}${SHOULDERS}M150 26c26 0 36 28 24 50M150 98c28 0 50 14 60 42`,
  },
  half: {
    mirrored:
      'M150 34c22 0 34 16 34 39 0 27-16 50-34 50M167 116c0 14 0 20 6 25 12 8 34 10 43 20 12 14 14 62 18 102 3 34 6 64 5 100 3 14-2 26-10 28-8-6-9-16-7-28-4-32-12-62-14-96l-7-62M201 205c-2 30-12 50-12 76 0 36 20 62 20 119M173 141c-4 12-13 17-23 17M150 322h48',
  },
  full: {
    mirrored:
      'M150 18c12 0 18 9 18 21 0 14-8 27-18 27M159 62c0 8 0 11 3 13 7 5 19 6 24 11 6 8 7 34 9 56 2 19 4 35 3 55 2 10-1 18-5 19-4-4-5-11-4-19-2-18-7-34-8-53l-4-34c-1 16-6 28-6 42 0 20 11 34 11 58 0 28-7 50-8 74 1 26-3 50-6 82 2 6 8 11 7 16h-19c-1-6 1-11 0-16-1-30-3-56-1-82l-5-68M150 174h26',
  },
  side: {
    whole:
      'M214 400c0-46-14-92-44-128-4-14-4-28-2-44 14 2 28 4 35-1 6-5 2-13 4-19 5-3 5-7 2-10 5-3 4-7 1-10l1-8c7-1 13-3 12-9-3-9-12-19-14-29 4-14 2-30-4-42-10-20-32-30-58-30-42 0-68 28-68 66 0 30 20 48 28 70 6 20 0 46-12 68-18 30-24 76-22 126M205 100c-22 6-36 22-44 46M158 148c-6-12-22-8-21 6s8 24 18 24M150 190c2 18 8 32 18 38M100 264c20 2 50 10 74 14',
  },
};

/** How to stand for a slot, as large as its parent. */
export function PoseOutline({ slot, strokeWidth }) {
  const { whole, mirrored } = POSES[slot];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 400">
        <G fill="none" stroke={colors.idle} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={whole ?? mirrored} />
          {mirrored && <Path d={mirrored} transform="matrix(-1 0 0 1 300 0)" />}
        </G>
      </Svg>
    </View>
  );
}
