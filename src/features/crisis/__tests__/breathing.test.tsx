import { getBreathingPhase } from '@midpath/core';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ServicesContext } from '@/services';
import { BreathingCircle } from '../guides/BreathingCircle';
import { useBreathingPhase } from '../guides/useBreathingPhase';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceSeconds(secondCount) {
  act(() => jest.advanceTimersByTime(secondCount * 1000));
}

describe('useBreathingPhase', () => {
  function renderPhase(isRunning) {
    const services = { haptics: { playFeedback: jest.fn() } };
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    return { ...services, ...renderHook(() => useBreathingPhase(isRunning), { wrapper }) };
  }

  it('plays one haptic at the start of each phase', () => {
    const { haptics } = renderPhase(true);
    advanceSeconds(3);
    expect(haptics.playFeedback).toHaveBeenCalledTimes(1);

    advanceSeconds(1);

    expect(haptics.playFeedback).toHaveBeenCalledTimes(2);
  });

  it('does not advance while paused', () => {
    const { result } = renderPhase(false);

    advanceSeconds(5);

    expect(result.current).toEqual(getBreathingPhase(0));
  });
});

describe('BreathingCircle', () => {
  function measureInhaleGrowth(isMotionReduced) {
    render(
      <BreathingCircle isRunning phase={getBreathingPhase(0)} isMotionReduced={isMotionReduced} />,
    );
    const circle = screen.root.find(({ props }) => props.jestAnimatedStyle !== undefined);
    const getScale = () => getAnimatedStyle(circle).transform[0].scale;
    const initialScale = getScale();
    advanceSeconds(2);
    return getScale() - initialScale;
  }

  it('grows during an in-breath', () => {
    expect(measureInhaleGrowth(false)).toBeGreaterThan(0);
  });

  it('stays still under reduce-motion', () => {
    expect(measureInhaleGrowth(true)).toBe(0);
  });
});
