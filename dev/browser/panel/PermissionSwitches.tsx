import { Card } from "@/common/components/Card";
import { SwitchRow } from "@/common/components/SwitchRow";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { usePreviewServices } from "./previewServices";

export function PermissionSwitches(): ReactNode {
  const { statusStore } = usePreviewServices().platform.systemAccess;
  const status = useStore(statusStore);
  return (
    <Card>
      <SwitchRow
        title="Accessibility service"
        checked={status.accessibilityEnabled}
        onChange={(isOn) =>
          statusStore.setState({
            accessibilityEnabled: isOn,
            serviceConnected: isOn,
          })
        }
      />
      <SwitchRow
        title="Service is running"
        disabled={!status.accessibilityEnabled}
        checked={status.serviceConnected}
        onChange={(serviceConnected) =>
          statusStore.setState({ serviceConnected })
        }
      />
      <SwitchRow
        title="Display over other apps"
        checked={status.overlayPermitted}
        onChange={(overlayPermitted) =>
          statusStore.setState({ overlayPermitted })
        }
      />
      <SwitchRow
        title="Notifications"
        checked={status.notificationsEnabled}
        onChange={(notificationsEnabled) =>
          statusStore.setState({ notificationsEnabled })
        }
      />
    </Card>
  );
}
