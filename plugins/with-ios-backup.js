const addLaunchCode = require('./add-launch-code');

/**
 * AsyncStorage 3 excludes `<Application Support>/<bundle id>/async-storage/databases/<name>` from
 * backups each time it opens the database, and has no option for it. This clears the flag whenever
 * the app leaves the foreground.
 */
const CLEAR_EXCLUSION_SWIFT = `    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.willResignActiveNotification, object: nil, queue: .main
    ) { _ in
      let fileManager = FileManager.default
      guard
        let supportUrl = fileManager.urls(for: .applicationSupportDirectory, in: .userDomainMask).first,
        let bundleId = Bundle.main.bundleIdentifier,
        let databaseUrls = try? fileManager.contentsOfDirectory(
          at: supportUrl.appendingPathComponent("\\(bundleId)/async-storage/databases"),
          includingPropertiesForKeys: nil)
      else { return }
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = false
      for var databaseUrl in databaseUrls {
        try? databaseUrl.setResourceValues(resourceValues)
      }
    }`;

/** Keeps the notes in iCloud and computer backups. */
module.exports = function withIosBackup(config) {
  return addLaunchCode(config, 'softreturn-backup', CLEAR_EXCLUSION_SWIFT);
};
