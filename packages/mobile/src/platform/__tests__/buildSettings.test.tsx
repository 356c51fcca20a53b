import '../../../dev/testing/native/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { readBuildSettings } from '../buildSettings';

test('a build without API_URL shows a message in place of the app', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  Config.API_URL = undefined;
  jest.requireActual('../../../index');
  const RootComponent = registerComponent.mock.lastCall![1]();
  render(<RootComponent />);
  expect(screen.getByText('No server address')).toBeOnTheScreen();
});

test.each([
  ['http://localhost:8000', 'debug', true],
  ['http://localhost:8000', 'release', false],
  ['https://localhost:8000', 'release', true],
  ['localhost:8000', 'debug', false],
])('the address %s in a %s build is usable: %s', (apiUrl, build, isUsable) => {
  Config.API_URL = apiUrl;
  const isDebug = jest.replaceProperty(
    globalThis as { __DEV__?: boolean },
    '__DEV__',
    build === 'debug'
  );
  const settings = readBuildSettings();
  isDebug.restore();
  expect(settings.apiUrl).toBe(isUsable ? apiUrl : null);
});
