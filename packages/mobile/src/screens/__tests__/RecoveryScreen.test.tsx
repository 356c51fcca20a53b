import { fireEvent, screen } from '@testing-library/react-native';
import { SimulatedDevice } from '../../../dev/device/SimulatedDevice';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  ['drive', { active: '{}' }],
  ['recentPlaces', { places: '[null]' }],
])(
  'a reset starts the app again when the stored %s slice has the wrong shape',
  async (sliceName, storedFields) => {
    jest.spyOn(console, 'error').mockImplementation();
    const device = new SimulatedDevice();
    device.storedItems.set(
      `persist:${sliceName}`,
      JSON.stringify(storedFields)
    );
    await renderApp({ device });

    fireEvent.press(screen.getByRole('button', { name: 'Reset the app' }));
    fireEvent.press(screen.getByRole('button', { name: 'Reset' }));

    expect(
      await screen.findByRole('button', { name: 'Allow location' })
    ).toBeOnTheScreen();
  }
);
