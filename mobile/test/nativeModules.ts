/** Makes `requireNativeModule(moduleName)` call `loadModule`, so that a library's own JavaScript can run. */
export function stubNativeModule(moduleName, loadModule) {
  const core = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = core;
  core.requireNativeModule = (name) => (name === moduleName ? loadModule() : requireNativeModule(name));
}
