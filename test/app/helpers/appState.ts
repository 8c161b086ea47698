import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

const appStateListeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

export function returnToForeground() {
  act(() => appStateListeners.forEach(listener => listener('active')));
}
