import {
  captureException,
  type ErrorEvent,
  init,
  reactNativeErrorHandlersIntegration,
  type StackFrame,
} from "@sentry/react-native";

import type { CrashReporter } from "../crashReporter";

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
// A Hermes bytecode frame, as in "at save (address at index.android.bundle:1:902)".
const BUNDLE_FRAME_PATTERN =
  /^ +at (\S+) \(address at \S*index\.android\.bundle:1:(\d+)\)$/gm;

interface CrashReporterOptions {
  /** Without one, Sentry is not started. */
  dsn: string | undefined;
  appVersion: string;
}

/** Also reports uncaught errors and unhandled promise rejections. */
export function createAndroidCrashReporter({
  dsn,
  appVersion,
}: CrashReporterOptions): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  init({
    dsn,
    release: `app.longhand@${appVersion}`,
    // Native events, sessions and client reports bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    defaultIntegrations: [reactNativeErrorHandlersIntegration()],
    beforeSend: (event, hint) =>
      buildAllowedEvent(event, hint.originalException),
  });
  return { reportError: (error) => void captureException(error) };
}

/** Builds a new event, so that a field that Sentry adds later is not sent either. */
function buildAllowedEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const exception =
    error instanceof Error
      ? {
          type: ERROR_TYPE_PATTERN.test(error.name) ? error.name : "Error",
          stacktrace: { frames: parseBundleFrames(error) },
        }
      : { type: "NonError" };
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: "javascript",
    release: event.release,
    environment: event.environment,
    exception: { values: [exception] },
  };
}

/**
 * `stack` starts with `message`, which can span lines and hold user text, such
 * as a query's parameters. Sentry's own parser reads those lines as frames.
 */
function parseBundleFrames({ message, stack = "" }: Error): StackFrame[] {
  const messageIndex = stack.indexOf(`${message}\n`);
  if (messageIndex === -1) return [];

  const frameLines = stack.slice(messageIndex + message.length);
  // Sentry expects the outermost frame first, and columns that start at 1.
  return Array.from(
    frameLines.matchAll(BUNDLE_FRAME_PATTERN),
    ([, functionName, bytecodeOffset]) => ({
      filename: "app:///index.android.bundle",
      function: functionName,
      lineno: 1,
      colno: Number(bytecodeOffset) + 1,
      in_app: true,
    }),
  ).reverse();
}
