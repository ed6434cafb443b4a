import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { ThemeProvider } from './theme/ThemeProvider';

async function pressGuardedButtonAfter(delayMs: number) {
  const onPress = jest.fn();
  render(<Button label="Unlock" hasDoubleTapGuard onPress={onPress} />, { wrapper: ThemeProvider });
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores the second tap of a double tap', async () => {
  expect(await pressGuardedButtonAfter(399)).not.toHaveBeenCalled();
});

it('accepts a press 400 ms after it appears', async () => {
  expect(await pressGuardedButtonAfter(400)).toHaveBeenCalledTimes(1);
});

it('limits its label to twice the default text size', () => {
  render(<Button label="Unlock" onPress={jest.fn()} />, { wrapper: ThemeProvider });

  expect(screen.getByText('Unlock')).toHaveProp('maxFontSizeMultiplier', 2);
});
