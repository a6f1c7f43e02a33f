export interface CallSessionOptions {
  /** Whether this device publishes sound. Needs the microphone permission. */
  usesMicrophone: boolean;
  /** Translated text for the ongoing notification on Android. */
  notification: { title: string; body: string; channelName: string };
}

/** Routes sound to the headset or speaker, keeps the screen awake, and runs in the background. */
export interface CallSession {
  /** Call it while the app is in the foreground, and again whenever the options change. */
  start(options: CallSessionOptions): Promise<void>;
  stop(): Promise<void>;
}
