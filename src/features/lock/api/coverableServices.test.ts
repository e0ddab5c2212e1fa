import { createCoverableServices } from './coverableServices';

test('a dialog that opens behind the lock answers Back only once it is uncovered', () => {
  const capture = jest.fn();
  const close = jest.fn();
  const { services, setCovered } = createCoverableServices({ backButton: { capture } });
  setCovered(true);
  services.backButton.capture(close);
  const [[pressBack]] = capture.mock.calls;

  pressBack();
  expect(close).not.toHaveBeenCalled();
  setCovered(false);
  pressBack();
  expect(close).toHaveBeenCalledTimes(1);
});
