import '@/services/runtimeSetup';

import { runInThisContext } from 'node:vm';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { Modal, Platform } from 'react-native';

import { queryClient } from '@/api/queryCache';
import { useSessionStore } from '@/stores/session';
import { getSchoolTime } from '@contract/rules/schoolTime';

import { findFreePort, startProcess, waitForHealth } from '../support/processes';

const WAIT = { timeout: 30_000 };

let server: ReturnType<typeof startProcess>;

jest.setTimeout(240_000);
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeAll(async () => {
  // The preset replaces these with mocks of native modules. The socket stays silent.
  Object.assign(globalThis, runInThisContext('({ fetch, AbortController })'), {
    WebSocket: class {
      close() {}
    },
  });
  // A garbage collection timer would keep Jest from exiting.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const port = await findFreePort();
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${port}`;
  server = startProcess([process.execPath, '--require', 'tsx/cjs', 'dev/api.ts'], {
    PORT: String(port),
    CONTROL_PORT: '0',
    CLOCK: '2027-01-07T06:45:00Z',
  });
  await waitForHealth(process.env.EXPO_PUBLIC_API_URL, server);
});

// Replies of the real server arrive outside act().
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterEach(() => void useSessionStore.setState({ session: null }));

afterAll(() => server.stop());

async function pressControl(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, WAIT));
}

async function expectText(text: string | RegExp) {
  expect(await screen.findAllByText(text, {}, WAIT)).not.toHaveLength(0);
}

async function signIn(login: string) {
  render(<ExpoRoot context={getMockContext('src/app')} location="/" />);
  fireEvent.changeText(await screen.findByLabelText('E-mail', {}, WAIT), `${login}@forschett.test`);
  fireEvent.changeText(screen.getByLabelText('Password'), 'gudden-appetit');
  await pressControl('button', 'Sign in');
}

it("works out Luxembourg's winter and summer time through the Intl polyfills", () => {
  expect((Intl.DateTimeFormat as any).polyfilled).toBe(true);
  expect(['2027-01-07T12:00:00.000Z', '2027-07-07T12:00:00.000Z'].map(getSchoolTime)).toEqual(['13:00', '14:00']);
});

it('keeps the token in the secure store', async () => {
  await signIn('pupil');
  await expectText('Next school days');

  expect(await SecureStore.getItemAsync('forschett.session')).toContain(useSessionStore.getState().session?.token);
});

it('books a lunch', async () => {
  await signIn('parent');

  await pressControl('button', /^Thursday 14 January/);
  await pressControl('button', /^Reserve for/);

  await expectText('Lunch is booked');
});

it('opens the checkout in the system browser, on iOS once the sheet has gone', async () => {
  await signIn('pupil');
  await pressControl('tab', 'Wallet');
  await pressControl('button', 'Top up');

  await pressControl('button', 'Pay €20.00');
  if (Platform.OS === 'ios') {
    await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false), WAIT);
    expect(WebBrowser.openAuthSessionAsync).not.toHaveBeenCalled();
    screen.UNSAFE_getByType(Modal).props.onDismiss();
  }

  await waitFor(() => expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledTimes(1), WAIT);
});

it("renders a family's tabs", async () => {
  await signIn('parent');

  await pressControl('tab', 'Bookings');
  await pressControl('tab', 'History');
  await expectText('Served');
  await pressControl('tab', 'Wallet');
  await expectText(/^Meal for/);
  await pressControl('tab', 'My card');
  await expectText('4021 775 308');
  await pressControl('tab', /^Profile/);
  await pressControl('button', /Support/);
  await expectText(/^Hello Mrs Weber/);
});

it("renders a manager's tabs", async () => {
  await signIn('manager');

  await expectText(/of 40 booked/);
  await pressControl('tab', 'Counter');
  await expectText(/^Today · 0 of/);
  await pressControl('tab', 'People');
  await expectText('Chloé Faber');
  await pressControl('tab', /^Support/);
  await expectText('Unanswered');
  await pressControl('tab', 'Office');
  await pressControl('button', /Report/);
  await expectText('Closing balance');
});
