import {
  findHeading,
  pressButton,
  renderSignedInApp,
} from './support/renderApp';

const recordError = jest.fn();

function FailingScanner() {
  throw new Error('Cannot render Chicken breast');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  await renderSignedInApp({
    path: 'scan',
    services: {
      scanner: { View: FailingScanner },
      crashReporter: { record: recordError },
    },
  });
  await findHeading('Something went wrong');

  consoleError.mockClear();
});

test('a screen that throws offers a way back to Today', async () => {
  await pressButton('Back to Today');

  expect(await findHeading('Nothing logged yet')).toBeOnTheScreen();
});

test('a screen that throws is reported without its error message', () => {
  expect(recordError).toHaveBeenLastCalledWith(new Error('screen'));
});
