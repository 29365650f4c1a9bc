import { useImperativeHandle, type Ref } from "react";
import { View, type ViewProps } from "react-native";

/** What the app asked of any WebView. */
export const webViewCommands = {
  postMessage: jest.fn(),
  injectJavaScript: jest.fn(),
  goBack: jest.fn(),
  goForward: jest.fn(),
  reload: jest.fn(),
  stopLoading: jest.fn(),
};

/** Keeps its props for a test to read, and its handlers for a test to fire. */
export function WebView({ ref, ...props }: ViewProps & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View {...props} />;
}
