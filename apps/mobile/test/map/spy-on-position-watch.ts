import type { Position } from '@garbi/shared';
import { act } from '@testing-library/react-native';
import type { FakePhone } from '../fakes/fake-phone';

/** Returns a function that reports a new position to the screen that started watching last. */
export function spyOnPositionWatch(phone: FakePhone) {
  const watchPosition = jest.spyOn(phone.locationProvider, 'watchPosition');

  return (position: Position) => {
    const [listener] = watchPosition.mock.lastCall!;
    return act(async () => listener(position));
  };
}
