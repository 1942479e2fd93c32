import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Stepper } from '../../../src/components/common';
import { renderScreen } from '../../support/renderScreen';

let now = 0;
let acted: string[];

beforeEach(() => {
  acted = [];
  renderScreen(() => (
    <>
      <Button label="Settle" onPress={() => acted.push('Settle')} />
      <Button label="Record" onPress={() => acted.push('Record')} />
      <Stepper name="glasses" value={1} onStep={() => acted.push('more')} />
    </>
  ));
});

function tap(name: string, { afterMs = 5000, pageX = 200, pageY = 700 } = {}) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(name) }), {
    nativeEvent: { pageX, pageY, timestamp: (now += afterMs) },
  });
}

test.each([40, 250, 500])('two taps on one spot %i ms apart act once, whatever is there', (afterMs) => {
  for (const second of ['Settle', 'Record', 'more']) {
    tap('Settle');
    tap(second, { afterMs, pageX: 208, pageY: 694 });
  }
  expect(acted).toEqual(['Settle', 'Settle', 'Settle']);
});

test('nobody who aims elsewhere waits, nor anyone who looks before tapping again', () => {
  tap('Settle');
  tap('Record', { afterMs: 40, pageY: 744 });
  tap('Settle', { afterMs: 700, pageY: 744 });
  expect(acted).toEqual(['Settle', 'Record', 'Settle']);
});

test('quick taps on a stepper all count, and one too many does nothing else', () => {
  tap('more');
  for (const name of ['more', 'more', 'Record']) tap(name, { afterMs: 300 });
  expect(acted).toEqual(['more', 'more', 'more']);
});

test('presses from a keyboard, which have no spot, all count', () => {
  for (const name of ['Settle', 'Record']) tap(name, { afterMs: 40, pageX: 0, pageY: 0 });
  expect(acted).toEqual(['Settle', 'Record']);
});
