import { Component, type ReactNode } from "react";
import { Translation } from "react-i18next";

import type { CrashReporter } from "@/platform/crashReporter";

import { FailureScreen } from "./FailureScreen";

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <FailureScreen
            title={t("renderFailure.title")}
            message={t("renderFailure.message")}
            onRetry={() => this.setState({ hasFailed: false })}
          />
        )}
      </Translation>
    );
  }
}
