/** @jest-environment node */
import { act, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl, ScrollView, View } from 'react-native';
import {
  createDeviceFixture,
  IN_MEMORY_PASSWORD,
  startInMemoryServer,
} from '../../../../test/support/inMemoryServer';
import { App } from '../App';
import { installPlatform } from '../platform';
import { clearImageCache } from '../services/imageCache';
import { sessionStore, signIn, signOut } from '../services/session';

const WAIT_OPTIONS = { timeout: 30_000 };

let server: Awaited<ReturnType<typeof startInMemoryServer>>;

function createAdapters() {
  let keychainToken = null;
  const resolveVoid = async () => {};
  const ignoreHandler = () => () => {};
  const grantPermission = async () => 'granted';
  return {
    tokenStorage: {
      readToken: async () => keychainToken,
      writeToken: async (token) => void (keychainToken = token),
      deleteToken: async () => void (keychainToken = null),
    },
    permissions: { checkPermission: grantPermission, requestPermission: grantPermission },
    display: { setKeepAwake: () => {} },
    openSocket: () => ({ close: () => {} }),
    pushChannel: { register: resolveVoid, onAlarm: ignoreHandler },
    notifier: { clearAlarms: resolveVoid, clearWarning: resolveVoid, onAlarmOpened: ignoreHandler },
    backgroundService: null,
    DateTimeInput: View,
    RefreshControl,
  };
}

async function renderSignedInApp(adapterOverrides = {}) {
  installPlatform({ ...createAdapters(), ...adapterOverrides });
  render(<App />);
  await screen.findByLabelText('Username', {}, WAIT_OPTIONS);
  await act(() => signIn(server.url, { username: 'alice', password: IN_MEMORY_PASSWORD }));
}

/** A browser draws such strings, and React Native rejects them. */
function listStringsOutsideText() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);
const pressText = async (text) => userEvent.press(await findText(text));

beforeEach(async () => {
  // The app logs each call that the in-memory server does not answer.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  server = await startInMemoryServer();
  const capabilities = ['ptz', 'zoom', 'talk', 'siren', 'light', 'timelapse'];
  server.devicesByUsername.set('alice', [createDeviceFixture({ name: 'Gate', capabilities })]);
});

afterEach(async () => {
  if (sessionStore.getState().session) {
    await signOut();
    await waitFor(() => expect(server.countRequests('/auth/logout')).toBe(1), WAIT_OPTIONS);
  }
  await server.close();
});

test.each([
  ['Gate', 'Speed'],
  ['Alarms', 'No alarms yet'],
  ['Media', 'No recordings on this date.'],
  ['Account', 'Sign out'],
])('pressing "%s" renders its screen with native components', async (label, expectedText) => {
  await renderSignedInApp();

  await pressText(label);

  expect(await findText(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

test('no scroll view takes the tap on a search result to dismiss the keyboard', async () => {
  const devices = Array.from({ length: 9 }, (_, index) =>
    createDeviceFixture({ name: `Camera ${index}`, capabilities: ['timelapse'] }),
  );
  server.devicesByUsername.set('alice', devices);
  await renderSignedInApp();
  await pressText('Media');
  await pressText('Time-lapse');
  await userEvent.press(await screen.findByLabelText('Device: Camera 0', {}, WAIT_OPTIONS));

  const ancestors = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => within(scrollView).queryByLabelText('Search'));
  expect(ancestors.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(['handled']);
});

test('a launch with no session clears the images that a background sign-out left', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  installPlatform(createAdapters());
  render(<App />);
  await screen.findByLabelText('Username', {}, WAIT_OPTIONS);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled(), WAIT_OPTIONS);
});

test('an image cache clear that Android refused is repeated when the screens next mount', async () => {
  await renderSignedInApp();
  await findText('Gate');
  screen.unmount();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear().mockResolvedValue(false);
  clearImageCache();
  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1), WAIT_OPTIONS);

  render(<App />);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});

test('a render error shows the crash screen, which leads back to Devices', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderSignedInApp({
    DateTimeInput() {
      throw new Error('DateTimeInput failed to render');
    },
  });
  await pressText('Media');
  await findText('Something went wrong');

  await pressText('Back to start');

  expect(await findText('Gate')).toBeOnTheScreen();
  consoleError.mockRestore();
});
