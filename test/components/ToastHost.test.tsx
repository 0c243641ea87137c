import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost, useToastClearance } from '@/components/common';

const METRICS = {
  frame: { x: 0, y: 0, width: 320, height: 640 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

function BottomBar({ height }) {
  useToastClearance(height);
  return null;
}

function Screen({ barHeights }) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <NavigationContainer>
        {barHeights.map(height => (
          <BottomBar key={height} height={height} />
        ))}
      </NavigationContainer>
      <ToastHost />
    </SafeAreaProvider>
  );
}

// The notifier's built-in component uses React Native's deprecated SafeAreaView.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

it('shows toasts above all stacked bottom bars', () => {
  render(<Screen barHeights={[56, 64]} />);

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 132 });
});

it('lowers toasts when a bottom bar is removed', () => {
  render(<Screen barHeights={[56, 64]} />);

  screen.rerender(<Screen barHeights={[56]} />);

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 80 });
});
