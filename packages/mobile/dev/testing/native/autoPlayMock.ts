// The native side of react-native-auto-play, which ships no mock. The library's
// own JavaScript runs on top of it.

import { EventEmitter } from 'node:events';

type HybridObject = Record<string, jest.Mock>;

const emitter = new EventEmitter().setMaxListeners(0);
const renderStates = new Map<string, string>();
const methods = new Map<string, jest.Mock>();
let isConnected = false;

/** `name` is an object and its method, such as `MapTemplate.updateManeuvers`. */
export function getAutoPlayMethod(name: string): jest.Mock {
  const method = methods.get(name) ?? jest.fn();
  methods.set(name, method);
  return method;
}

function addListener(eventName: string, listener: (state: string) => void) {
  emitter.on(eventName, listener);
  return () => emitter.off(eventName, listener);
}

getAutoPlayMethod('AutoPlay.isConnected').mockImplementation(() => isConnected);
getAutoPlayMethod('AutoPlay.addListener').mockImplementation(addListener);
getAutoPlayMethod('AutoPlay.addSafeAreaInsetsListener').mockReturnValue(
  () => {}
);
getAutoPlayMethod('AutoPlay.addListenerRenderState').mockImplementation(
  (moduleName, listener) => {
    if (renderStates.has(moduleName)) listener(renderStates.get(moduleName));
    return addListener(moduleName, listener);
  }
);

export const NitroModules = {
  createHybridObject: (objectName: string) =>
    new Proxy<HybridObject>(
      {},
      { get: (_, key) => getAutoPlayMethod(`${objectName}.${String(key)}`) }
    ),
};

export function setDisplayVisible(
  display: 'phone' | 'car',
  isVisible: boolean
): void {
  const moduleName = display === 'phone' ? 'main' : 'AutoPlayRoot';
  renderStates.set(moduleName, isVisible ? 'didAppear' : 'didDisappear');
  emitter.emit(moduleName, renderStates.get(moduleName));
}

export function setCarConnected(value: boolean): void {
  isConnected = value;
  if (!isConnected) {
    // Android Auto drops these listeners when it destroys the root screen.
    emitter.removeAllListeners('AutoPlayRoot');
    renderStates.delete('AutoPlayRoot');
  }
  emitter.emit(isConnected ? 'didConnect' : 'didDisconnect');
}

export function resetAutoPlay(): void {
  emitter.removeAllListeners();
  renderStates.clear();
  isConnected = false;
  setDisplayVisible('phone', true);
}
