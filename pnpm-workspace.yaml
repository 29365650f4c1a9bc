packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
minimumReleaseAge: 0
allowBuilds:
  "@parcel/watcher": false
overrides:
  "@react-native/jest-preset": 0.88.1
  "@react-native/metro-config": 0.88.1
patchedDependencies:
  expo-sharing: patches/expo-sharing.patch
  react-native-watch-connectivity: patches/react-native-watch-connectivity.patch
  react-native-webview: patches/react-native-webview.patch
