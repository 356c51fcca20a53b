import { render, screen } from '@testing-library/react-native';
import type { Units } from '../../../services/api.generated';
import { LimitSign } from '../LimitSign';

function renderMphSign(country: string, units: Units): void {
  render(
    <LimitSign
      limit={{ value: 65, unit: 'mph' }}
      country={country}
      units={units}
      size={52}
    />
  );
}

test('a sign in the driver’s units shows only its value', () => {
  renderMphSign('GB', 'imperial');

  expect(screen.root).toHaveTextContent('65');
});

test('a sign in other units keeps its value and names its unit', () => {
  renderMphSign('GB', 'metric');

  expect(screen.root).toHaveTextContent('65mph');
});

test('a US sign has its heading', () => {
  renderMphSign('US', 'imperial');

  expect(screen.root).toHaveTextContent('SPEED LIMIT65');
});
