import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const FAINT = 0.38;
const CELL_PITCH = 7;
const CELLS = {
  '#': { side: 5.4, opacity: 1 },
  '+': { side: 5.4, opacity: FAINT },
  '.': { side: 2, opacity: FAINT },
};

const cellsOf = (rows) =>
  rows.flatMap((marks, row) =>
    [...marks.trimEnd()].map((mark, column) => {
      const { side, opacity } = CELLS[mark];
      const [x, y] = [column, row].map((place) => 5.5 + place * CELL_PITCH - side / 2);
      return { x, y, width: side, height: side, opacity };
    }),
  );

export default function MethodDrawing({ drawing, size, ink, ground }) {
  const { shade, faint, dashed, bold, dots = [], rings = [], cells = [] } = drawing;

  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      {shade && <Path d={shade} fill={ink} opacity={0.16} />}
      <G fill="none" stroke={ink} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        {faint && <Path d={faint} opacity={FAINT} />}
        {dashed && <Path d={dashed} strokeDasharray="0.1 3" />}
        {bold && <Path d={bold} strokeWidth={2} />}
        {rings.map(([x, y]) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={2.3} fill={ground} />
        ))}
      </G>
      {dots.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={2.3} fill={ink} />
      ))}
      {cellsOf(cells).map((cell) => (
        <Rect key={`${cell.x} ${cell.y}`} rx={1.4} fill={ink} {...cell} />
      ))}
    </Svg>
  );
}
