import type { i18n } from "i18next";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CrashReporter } from "@/platform/crashReporter";

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface FeedbackState {
  message: (Message & { id: number }) | null;
  confirmation:
    (Confirmation & { resolve: (confirmed: boolean) => void }) | null;
}

/** Snackbars and confirmation dialogs, which `FeedbackHost` draws. */
export interface Feedback {
  store: StoreApi<FeedbackState>;
  showMessage: (text: string, action?: Message["action"]) => void;
  hideMessage: () => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
  /** Runs an event handler's work; reports a rejection and tells the user. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function createFeedback(
  translator: i18n,
  crashReporter: CrashReporter,
): Feedback {
  const store = createStore<FeedbackState>(() => ({
    message: null,
    confirmation: null,
  }));
  let messageCount = 0;

  const showMessage: Feedback["showMessage"] = (text, action) => {
    messageCount += 1;
    store.setState({ message: { id: messageCount, text, action } });
  };

  const requestConfirmation: Feedback["requestConfirmation"] = (confirmation) =>
    new Promise((resolvePromise) => {
      store.getState().confirmation?.resolve(false);
      const resolve = (confirmed: boolean): void => {
        store.setState({ confirmation: null });
        resolvePromise(confirmed);
      };
      store.setState({ confirmation: { ...confirmation, resolve } });
    });

  return {
    store,
    showMessage,
    hideMessage: () => {
      store.setState({ message: null });
    },
    requestConfirmation,
    confirmDiscard: () =>
      requestConfirmation({
        title: translator.t("discard.title"),
        message: translator.t("discard.message"),
        confirmLabel: translator.t("discard.confirm"),
        cancelLabel: translator.t("discard.cancel"),
        destructive: true,
      }),
    runAction: (action) => {
      action().catch((error: unknown) => {
        crashReporter.reportError(error);
        showMessage(translator.t("actionFailed"));
      });
    },
  };
}
