import { act, render, screen } from '@testing-library/react-native';
import Text from '@/Components/Kit/Text';
import { webViews } from '../../../dev/testing/webView';
import { CellText, MathView, RichText } from './index';

const equation = (tex) => [{ kind: 'equation', sides: ['f(x)', tex] }];
const contentsOf = (view) =>
  view.received.filter(({ type }) => type === 'content').map(({ content }) => content.lines);

test('a subscript is drawn in the lowered font, at a size that follows the text around it', () => {
  render(
    <Text style={{ fontSize: 100 }}>
      <RichText>Start $x_0$</RichText>
    </Text>,
  );
  expect(screen.getByText('0')).toHaveStyle({ fontFamily: 'math-roman-lowered', fontSize: 82 });
  expect(screen.getByLabelText('Start x sub 0')).toBeOnTheScreen();
});

test('a figure shows its power of ten and sets its doubtful digits apart', () => {
  render(<CellText cell={{ mantissa: '−6,0073', exponent: '−16', doubtful: 2 }} />);
  expect(screen.getByLabelText('minus 6,0073 times 10 to the power minus 16')).toHaveTextContent(
    '−6,0073×10⁻¹⁶',
  );
  expect(screen.getByText('73')).toHaveStyle({ textDecorationLine: 'underline' });
});

describe('MathView', () => {
  test('sends new lines to the page that is already loaded, and takes its height', async () => {
    render(<MathView testID="math" lines={equation('x')} />);
    const [view] = webViews;
    const { source } = view.props;
    await view.say({ type: 'ready' });
    screen.rerender(<MathView testID="math" lines={equation('x^2')} />);
    await view.say({ type: 'height', height: 57 });

    expect(contentsOf(view)).toEqual([equation('x'), equation('x^2')]);
    expect(view.props.source).toBe(source);
    expect(screen.getByTestId('math')).toHaveStyle({ height: 57 });
  });

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('comes back after %s', async (death) => {
    render(<MathView lines={equation('x')} />);
    const [killed] = webViews;
    await killed.say({ type: 'ready' });
    act(() => killed.props[death]());
    await webViews[0].say({ type: 'ready' });

    expect(webViews[0]).not.toBe(killed);
    expect(contentsOf(webViews[0])).toEqual([equation('x')]);
  });

  test('does not let the WebView manage the status bar style', () => {
    render(<MathView lines={equation('x')} />);

    expect(webViews[0].props.autoManageStatusBarEnabled).toBe(false);
  });

  test('passes the same dataDetectorTypes array on every render', () => {
    render(<MathView lines={equation('x')} />);
    const { dataDetectorTypes } = webViews[0].props;
    screen.rerender(<MathView lines={equation('x^2')} />);

    expect(webViews[0].props.dataDetectorTypes).toBe(dataDetectorTypes);
  });

  test('excludes the parent of the WebView from view flattening', () => {
    render(<MathView testID="math" lines={equation('x')} />);

    expect(screen.getByTestId('math')).toHaveProp('collapsable', false);
  });

  test('loads its own page and nothing else', () => {
    render(<MathView lines={equation('x')} />);
    const { onShouldStartLoadWithRequest, source } = webViews[0].props;

    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://elsewhere.invalid' })).toBe(false);
    expect(source.html).toContain("default-src 'none'");
  });
});
