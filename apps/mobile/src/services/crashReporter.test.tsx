import { waitFor } from '@testing-library/react-native';

import { startCrashReporter } from './crashReporter';

const mockDelivery = { sendEvent: jest.fn(), sendSession: jest.fn() };

jest.mock('@bugsnag/delivery-expo', () => () => mockDelivery);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const reporter = startCrashReporter('0123456789abcdef0123456789abcdef');

/** The report that the real Bugsnag client hands over to be sent. */
async function reportOf(crash: () => void) {
  mockDelivery.sendEvent.mockClear();
  crash();
  await waitFor(() => expect(mockDelivery.sendEvent).toHaveBeenCalled());
  return JSON.parse(JSON.stringify(mockDelivery.sendEvent.mock.calls[0][0].events[0]));
}

test('an unhandled error is sent with the user id, and no breadcrumb, session or device', async () => {
  reporter.identify('user-1');
  const report = await reportOf(() => ErrorUtils.getGlobalHandler()(new Error('Dropped the bar')));

  expect(report).toMatchObject({ unhandled: true, exceptions: [{ message: 'Dropped the bar' }] });
  expect([report.user, report.breadcrumbs, report.device, report.metaData.device]).toEqual([
    { id: 'user-1' },
    [],
    {},
    undefined,
  ]);
  expect(mockDelivery.sendSession).not.toHaveBeenCalled();
});

test('what the error boundary catches counts as unhandled, and names nobody who is signed out', async () => {
  reporter.identify(null);
  const report = await reportOf(() => reporter.reportCrash(new Error('Dropped the bar')));
  expect([report.unhandled, report.user]).toEqual([true, {}]);
});
