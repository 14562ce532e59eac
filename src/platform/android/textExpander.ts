import type { TextExpander } from "../textExpander";
import { getTextExpanderModule } from "./textExpanderModule";

export function createAndroidTextExpander(): TextExpander {
  const nativeModule = getTextExpanderModule();

  return {
    addListener: (name, listener) => {
      const subscription = nativeModule.addListener(name, listener);
      return () => {
        subscription.remove();
      };
    },
    configureService: (configuration) =>
      nativeModule.configureService(configuration),
    readField: (fieldId) => nativeModule.readField(fieldId),
    applyEdit: (request) => nativeModule.applyEdit(request),
    focusField: (fieldId) => nativeModule.focusField(fieldId),
    showOverlay: (model) => nativeModule.showOverlay(model),
    hideOverlay: (kind) => nativeModule.hideOverlay(kind),
    showNotification: (model) => nativeModule.showNotification(model),
    cancelNotification: (kind) => nativeModule.cancelNotification(kind),
    shareFile: (request) => nativeModule.shareFile(request),
    openApp: (url) => nativeModule.openApp(url),
  };
}
