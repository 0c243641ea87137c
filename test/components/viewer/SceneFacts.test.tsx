import { render, screen } from '@testing-library/react-native';
import { SceneFacts } from '@/components/viewer/SceneFacts';

const MEASUREMENTS = {
  dimensionsMm: [100, 100, 20],
  partCount: 1,
  triangleCount: 3_000_000,
};

function renderFacts(previewTriangleCount) {
  const scene = {
    plateNumber: null,
    dimensionsMm: [99.6, 99.7, 19.9],
    gridSpacingMm: 20,
    previewTriangleCount,
  };
  render(<SceneFacts scene={scene} measurements={MEASUREMENTS} />);
}

it('says that a decimated preview is simplified', () => {
  renderFacts(500_000);
  expect(
    screen.getByText('Simplified preview of 3,000,000 triangles'),
  ).toBeTruthy();
});

it('does not call a complete preview simplified', () => {
  renderFacts(3_000_000);
  expect(screen.queryByText(/Simplified/)).toBeNull();
});

it('shows the measured size, not that of the decimated mesh', () => {
  renderFacts(500_000);
  expect(screen.getByText('100 × 100 × 20 mm · 1 part')).toBeTruthy();
});

it("states the grid's cell size", () => {
  renderFacts(500_000);
  expect(screen.getByText('20 mm grid')).toBeTruthy();
});
