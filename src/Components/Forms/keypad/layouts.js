const LAST_COLUMN = ['keyboard', 'backspace', 'left', 'right', 'next'];

const page = (...rows) => rows.map((row, index) => [...row.split(' '), LAST_COLUMN[index]]);

/** The digits and operators never move. A field chooses the `top` row, the `side` column and the `corner`. */
const layout = ({
  top = 'sin cos tan ln log',
  side: [first, second, third],
  corner = 'tenTo',
  rare = 'asec acsc acot sgn open close',
}) => ({
  main: page(
    `${top} functions`,
    `${first} square 7 8 9 divide`,
    `${second} power 4 5 6 times`,
    `${third} sqrt 1 2 3 minus`,
    `open close 0 decimal ${corner} plus`,
  ),
  functions: page(
    'asin acos atan exp abs main',
    'sinh cosh tanh log log2 separator',
    'asinh acosh atanh cbrt tenTo pi',
    'sec csc cot tan ln e',
    rare,
  ),
  letters: page('a b c d e main', 'f g h i j k', 'l m n o p q', 'r s t u v w', 'x y z separator open close'),
});

const symbolic = (keys) =>
  layout({ top: 'sin cos tan ln letters', rare: 'infinity n factorial equals semicolon letters', ...keys });

/** The pages of keys for each kind of field. */
export const LAYOUTS = {
  number: layout({ side: ['clear', 'e', 'pi'] }),
  tolerance: layout({ side: ['clear', 'e', 'percent'] }),
  function: layout({ side: ['x', 'e', 'pi'], corner: 'exp' }),
  equation: layout({ side: ['x', 'e', 'pi'], corner: 'equals' }),
  slope: layout({ side: ['x', 'y', 'pi'], corner: 'exp' }),
  symbolic: symbolic({ side: ['x', 'y', 'pi'], corner: 'exp' }),
  system: symbolic({ top: 'sin cos ln semicolon letters', side: ['x', 'y', 'e'], corner: 'equals' }),
  term: symbolic({ side: ['n', 'k', 'x'], corner: 'factorial' }),
  bound: symbolic({ side: ['infinity', 'e', 'pi'], corner: 'n' }),
  name: symbolic({ side: ['x', 'y', 't'], corner: 'n' }),
};
