export type RestNotice = { title: string; body: string };

/** The ways in which a device says that a rest is over. */
export type RestAlerts = {
  /** Asks to be allowed to notify, unless that is settled. Call it with the app in view. */
  prepare(channelName: string): Promise<void>;
  /** Vibrates and sounds now. */
  ring(): Promise<void>;
  /** Alerts at that time with the app out of view, in place of whatever was scheduled before. */
  schedule(at: number, notice: RestNotice): Promise<void>;
  cancel(): Promise<void>;
};
