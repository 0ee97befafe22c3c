// The shapes that the app and the page of a link both draw, as SVG.

/** The app's icon, in chalk on turf. */
export const LOGO = {
  viewBox: '192 192 640 640',
  lines:
    'M384 272h256a52 52 0 0 1 52 52v376a52 52 0 0 1-52 52H384a52 52 0 0 1-52-52V324a52 52 0 0 1 52-52z' +
    'M332 512h102M590 512h102M440 272a72 72 0 0 0 144 0M440 752a72 72 0 0 1 144 0' +
    'M434 512a78 78 0 0 0 156 0a78 78 0 0 0-156 0',
  ball: 'M512 470l40 29-15 47h-50l-15-47z',
};

export const PITCH = {
  length: 320,
  width: 210,
  lines:
    'M9 1h302a8 8 0 0 1 8 8v192a8 8 0 0 1-8 8H9a8 8 0 0 1-8-8V9a8 8 0 0 1 8-8z' +
    'M160 1v208M132 105a28 28 0 0 0 56 0a28 28 0 0 0-56 0M1 55a50 50 0 0 1 0 100M319 55a50 50 0 0 0 0 100',
  placeRadius: 12,
  /** Of a free place. */
  dashes: '4.5 3',
};

// One team, from its goal outwards.
const FIVE = [
  [24, 105],
  [76, 52],
  [76, 158],
  [122, 72],
  [122, 138],
] as const;
const SIX = [
  [24, 105],
  [70, 42],
  [80, 105],
  [70, 168],
  [124, 68],
  [124, 142],
] as const;

/** Where each place of a match is on the pitch. The teams fill in turn. */
export const lineUp = ({ capacity, occupied }: { capacity: number; occupied: number }) =>
  (capacity > 2 * FIVE.length ? SIX : FIVE)
    .flatMap(([x, y]): { x: number; y: number }[] => [
      { x, y },
      { x: PITCH.length - x, y },
    ])
    .map((spot, index) => ({ ...spot, isTaken: index < occupied }));
