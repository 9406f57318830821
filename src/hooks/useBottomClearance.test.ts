import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomMargin } from './useBottomClearance';

it('keeps floating controls above the system navigation', () => {
  const { inset, expectedMargin } = Platform.select({
    android: { inset: 48, expectedMargin: 56 },
    default: { inset: 34, expectedMargin: 26 },
  });
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, left: 0, right: 0, bottom: inset });

  expect(renderHook(useBottomMargin).result.current).toBe(expectedMargin);
});
