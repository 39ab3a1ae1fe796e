import Bugsnag from '@bugsnag/expo';

export type CrashReporter = {
  identify(userId: string | null): void;
  /** For an error that only the error boundary kept from closing the app. */
  reportCrash(error: Error): void;
};

export function startCrashReporter(apiKey: string): CrashReporter {
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError(event) {
      // Left alone, Bugsnag describes the device, and names a signed-out user by a device id.
      event.device = {};
      event.clearMetadata('device');
      event.setUser(client.getUser().id);
    },
  });

  return {
    identify: (userId) => client.setUser(userId ?? undefined),
    reportCrash: (error) =>
      client.notify(error, (event) => {
        event.severity = 'error';
        event.unhandled = true;
      }),
  };
}
