import '../../../dev/testing/native/nativeMocks';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { FixedJsonServer } from '../../../dev/testing/FixedJsonServer';
import {
  getAutoPlayMethod,
  setCarConnected,
} from '../../../dev/testing/native/autoPlayMock';
import { flushPromises, waitForState } from '../../../dev/testing/startTestApp';
import { CarMap } from '../../components/car/CarMap';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { api } from '../../services/api.generated';
import * as serverModule from '../../services/serverConnection';
import { appStopped } from '../../store/appEvents';
import * as storeModule from '../../store/createAppStore';
import { selectHasStarted } from '../../store/device/deviceSlice';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const createAppStore = jest.spyOn(storeModule, 'createAppStore');
const getStore = (): storeModule.AppStore =>
  createAppStore.mock.results[0]?.value;

function renderRegisteredComponent(props: object = {}): void {
  const Component = registerComponent.mock.lastCall![1]();
  render(<Component {...props} />);
}

async function loadEntry(): Promise<void> {
  Config.API_URL = 'http://localhost';
  const connection = serverModule.createServerConnection(Config.API_URL);
  connection.httpClient.defaults.adapter = new FixedJsonServer().axiosAdapter;
  connection.openSocket = () =>
    Object.assign(new EventTarget(), { close() {} }) as WebSocket;
  jest
    .spyOn(serverModule, 'createServerConnection')
    .mockReturnValue(connection);
  jest.requireActual('../../../index');
  await waitForState(getStore(), selectHasStarted);
  await flushPromises();
}

afterEach(() => {
  getStore().dispatch(appStopped());
  getStore().dispatch(api.util.resetApiState());
});

test('the entry point renders the app on the phone and the map in a car', async () => {
  await loadEntry();
  renderRegisteredComponent();
  await act(flushPromises);
  expect(screen.UNSAFE_queryAllByType(OnboardingScreen)).toHaveLength(1);
  screen.unmount();

  setCarConnected(true);
  await flushPromises();
  renderRegisteredComponent({ colorScheme: 'light', window: { height: 240 } });
  const [template] = getAutoPlayMethod('MapTemplate.createMapTemplate').mock
    .lastCall;
  act(() => template.onAppearanceDidChange('dark'));
  expect(screen.UNSAFE_getByType(CarMap).props).toMatchObject({
    colorScheme: 'dark',
    height: 240,
  });
});
