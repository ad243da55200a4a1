module.exports = {
  // `npm run ios` installs the gems and pods when they are missing or outdated.
  project: { ios: { automaticPodsInstallation: true } },
  dependencies: {
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
}
