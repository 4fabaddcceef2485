import {memo} from 'react';
import {Drawing} from '../platform/Drawing';
import {colors} from './Theme.js';

const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

// A closed outline around a centre: `corners` are [degrees, radius] within each of `count` equal turns.
function radial(count, corners, [x, y] = [12, 12]) {
  const points = Array.from({length: count}).flatMap((_, turn) =>
    corners.map(([degrees, radius]) => {
      const angle = (((360 * turn) / count + degrees) * Math.PI) / 180;
      return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
    }),
  );
  return `M${points.join('L')}Z`;
}

// prettier-ignore
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  up: 'M5 15l7-7 7 7',
  down: 'M5 9l7 7 7-7',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5L21 21`,
  star: radial(5, [[0, 10], [36, 4.8]]),
  shortlist: radial(5, [[0, 6], [36, 2.9]], [16.5, 15.5]) + 'M3 5h17M3 11h6M3 17h5',
  gear: radial(8, [[-15, 7.4], [-9, 10], [9, 10], [15, 7.4]]) + circle(12, 12, 3),
  book: 'M12 6.5C10 5 7 4.5 3 5v13.5c4-.5 7 0 9 1.5 2-1.5 5-2 9-1.5V5c-4-.5-7 0-9 1.5V20',
  quiz: 'M3.5 7l2 2L9 5M13 7h8M3.5 17l2 2L9 15M13 17h8',
  chart: 'M4 4v16h17M8 15l4-5 3 3 5-7',
  sort: 'M4 7h16M4 12h11M4 17h6',
  grip: 'M5 8h14M5 12h14M5 16h14',
  copy: 'M9 9h11v11H9ZM15 5V4H4v11h1',
  share: 'M12 15V3M8 7l4-4 4 4M7 11H5v10h14V11h-2',
  more: 'M12 5v.1M12 12v.1M12 19v.1' + [5, 12, 19].map((y) => circle(12, y, 0.9)).join(''),
  note: 'M5 4h14v11l-5 5H5ZM19 15h-5v5M8.5 8.5h7M8.5 12h4',
  trash: 'M4 7h16M9 7V4h6v3M6.5 7l1 13h9l1-13',
  clock: `${circle(12, 12, 9)}M12 7v5l3.5 2`,
  info: `${circle(12, 12, 9)}M12 11v5.5M12 7.5v.1`,
  warning: 'M12 3.5L2.5 20h19ZM12 10v4.5M12 17.3v.1',
  blocked: `${circle(12, 12, 9)}M5.7 5.7l12.6 12.6`,
  circle: circle(12, 12, 9),
  circleChecked: `${circle(12, 12, 9)}M8 12.3l2.8 2.8L16 9.5`,
  box: 'M4 4h16v16H4Z',
  boxChecked: 'M4 4h16v16H4ZM8 12.3l2.8 2.8L16 9.5',
};

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Drawn({name, tone = 'accent', size = 24, filled = false}) {
  return (
    <Drawing
      size={size}
      viewBox="0 0 24 24"
      d={PATHS[name]}
      stroke={colors[tone]}
      fill={filled ? colors[tone] : 'none'}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
