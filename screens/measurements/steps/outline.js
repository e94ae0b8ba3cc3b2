// The figure stands on y = 394 and is centred on x = 0. Each point is [x in womenswear, x in menswear, y],
// and then a child's x where that is not between the two.
// prettier-ignore
const NECK_TO_CROTCH = [
  // Neck and shoulder
  [8.5, 10.5, 46], [8, 10.5, 58], [9, 11.5, 68], [22, 26, 73.5], [35, 41, 77, 36], [41, 48.5, 87, 43],
  // Down the arm
  [43, 51, 106], [46.5, 55, 132], [50, 57.5, 150], [55.5, 63, 166], [59.5, 66, 190], [62.5, 68, 205],
  // Hand
  [68, 73.5, 212], [74, 79.5, 224], [72, 77.5, 225.5], [68, 73.5, 219.5], [70.5, 76, 234], [68, 73, 243],
  [62.5, 66.5, 238], [57.5, 61, 220], [56.5, 60, 208],
  // Up the arm
  [50, 53, 191], [41.5, 44.5, 168], [38.5, 42.5, 152], [33, 37.5, 130], [29.5, 35, 109], [29, 34.5, 104],
  // Chest, waist and hip
  [28.5, 34, 109], [30.5, 33.5, 119, 31], [25.5, 31, 134, 30.5], [19.5, 26.5, 156, 30], [27, 28.5, 175, 31],
  [36, 32, 196, 32], [36, 33.5, 218, 32.5],
  // Down the leg
  [31, 32, 250, 30.5], [24, 26, 279, 27], [23, 25.5, 293, 26.5], [26, 29.5, 314], [21, 24, 343, 24.5],
  [15, 18, 369, 20], [16.5, 19.5, 378, 21],
  // Foot
  [21, 25, 388, 26], [23, 27, 394, 28], [13, 16, 394.5], [5, 7, 394], [6, 8, 382], [6, 7.5, 375],
  // Up the leg
  [7.5, 9, 366], [6.5, 8, 343], [4, 5, 316], [7, 8.5, 296], [5, 6.5, 281], [5, 6, 256], [2, 2.5, 226], [2, 2, 211],
];

// prettier-ignore
const CROWN_TO_CHIN = [[6.5, 7, 6], [16.5, 17, 15], [18, 18.5, 30], [13.5, 15, 46], [4, 6, 56]];

// prettier-ignore
const CHILD_CROWN_TO_CHIN = [[10, -30], [23, -18], [25.5, 10], [23, 34], [16, 50], [5, 57]];

const halfway = (one, other) => one.map((part, axis) => (part + other[axis]) / 2);

/** The value for a build; where it has none, one between a woman's and a man's. */
export const forBuild = (build, women, men, children) => ({ women, men, children })[build] ?? (women + men) / 2;

/** Mirrors one side and rounds every corner, as a closed SVG path. */
function traceMirrored(right) {
  const points = [...right, ...right.map(([x, y]) => [-x, y]).reverse()];
  const curves = points.map((point, place) => `Q${point} ${halfway(point, points[place + 1] ?? points[0])}`);
  return `M${halfway(points.at(-1), points[0])} ${curves.join(' ')} Z`;
}

/** A child's figure has a larger head, and is drawn at `squat` times its height so that the same marks fit it. */
export function traceFigure(build) {
  const sideOf = (points) => points.map(([women, men, y, children]) => [forBuild(build, women, men, children), y]);
  const head = build === 'children' ? CHILD_CROWN_TO_CHIN : sideOf(CROWN_TO_CHIN);
  return {
    body: traceMirrored(sideOf(NECK_TO_CROTCH)),
    head: traceMirrored(head),
    crown: head[0][1],
    squat: build === 'children' ? 0.72 : 1,
  };
}
