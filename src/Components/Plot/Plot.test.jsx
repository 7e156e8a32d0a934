import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Text } from 'react-native-svg';
import { layOut } from '../../../dev/testing/layOut';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { Plot, ZoomablePlot } from '.';

jest.useFakeTimers();

const scene = {
  x: { domain: [-4, 4] },
  y: { domain: [-4, 4] },
  marks: [{ kind: 'curve', tone: 'blue', at: Math.sin, legend: '$x^2$' }],
};

async function show(plot, settings) {
  await renderScreen(() => plot, { settings });
  await layOut();
}

const labelsAnchored = (anchor) =>
  screen
    .UNSAFE_getAllByType(Text)
    .filter(({ props }) => props.textAnchor === anchor)
    .map(({ props }) => props.children[0].props.children);
const xTicks = () => labelsAnchored('middle');
const xEnds = () => [xTicks()[0], xTicks().at(-1)];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const gesture = (id, events) =>
  act(async () => {
    fireGestureHandler(getByGestureTestId(id), events);
    await jest.runOnlyPendingTimersAsync();
  });

test('a plot says what it shows', async () => {
  await show(<Plot scene={scene} label="Function" />);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Function. Graph with x from −4 to 4. It shows x squared.',
  );
});

test('a quiet plot has ticks along x alone, with the chosen separator', async () => {
  await show(<Plot quiet scene={{ ...scene, x: { domain: [0, 0.5] } }} />, { decimalSep: ',' });
  expect(xTicks()).toEqual(['0', '0,1', '0,2', '0,3', '0,4', '0,5']);
  expect([...labelsAnchored('end'), ...labelsAnchored('start')]).toEqual([]);
});

test('the buttons zoom about the centre, and reset', async () => {
  await show(<ZoomablePlot scene={scene} />);
  press('Zoom in');
  expect(xEnds()).toEqual(['−2', '2']);
  press('Reset the view');
  expect(xEnds()).toEqual(['−4', '4']);
  press('Zoom out');
  expect(xEnds()).toEqual(['−8', '8']);
});

test('zooming in keeps the answer in view', async () => {
  const root = { kind: 'points', tone: 'green', shape: 'diamond', points: [[Math.PI, 0]] };
  await show(<ZoomablePlot scene={{ ...scene, marks: [...scene.marks, root] }} />);
  for (let times = 0; times < 20; times += 1) press('Zoom in');
  expect(xEnds().map(Number)).toEqual([expect.closeTo(Math.PI, 4), expect.closeTo(Math.PI, 4)]);
});

test('a pinch zooms about the fingers', async () => {
  await show(<ZoomablePlot scene={scene} />);
  const rightEdge = { focalX: 350, focalY: 100 };
  await gesture(
    'plot-pinch',
    [1, 1, 2, 4].map((scale) => ({ scale, ...rightEdge })),
  );
  expect(xEnds()).toEqual(['2.0', '4.0']);
});

test('a drag pans, and takes upright drags from the page only once the plot has been moved', async () => {
  await show(<ZoomablePlot scene={scene} />);
  expect(getByGestureTestId('plot-drag').config.activeOffsetYEnd).toBeUndefined();
  await gesture(
    'plot-drag',
    [0, 0, -170].map((translationX) => ({ translationX, translationY: 0 })),
  );
  expect(xEnds()).toEqual(['1', '8']);
  expect(getByGestureTestId('plot-drag').config.activeOffsetYEnd).toBeGreaterThan(0);
});
