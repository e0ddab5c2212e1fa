import { AppState } from 'react-native';

/** Takes over AppState's events, and returns a function that moves the app to a state. */
export function controlAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
