module.exports = {
  // `npm run ios` installs the gems and pods when they are missing or outdated.
  project: { ios: { automaticPodsInstallation: true } },
}
