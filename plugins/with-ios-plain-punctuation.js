const addLaunchCode = require('./add-launch-code');

/** Every Editor field is multiline, and so a UITextView. */
const DISABLE_SMART_PUNCTUATION_SWIFT = `    _ = NotificationCenter.default.addObserver(
      forName: UITextView.textDidBeginEditingNotification, object: nil, queue: .main
    ) { notification in
      guard let textView = notification.object as? UITextView else { return }
      textView.smartQuotesType = .no
      textView.smartDashesType = .no
      textView.reloadInputViews()
    }`;

/** Stops the iOS keyboard from replacing `--` and straight quotes; React Native has no prop for it. */
module.exports = function withIosPlainPunctuation(config) {
  return addLaunchCode(config, 'softreturn-punctuation', DISABLE_SMART_PUNCTUATION_SWIFT);
};
