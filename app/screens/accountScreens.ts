// These screens load as one chunk: the bundler moves a library that two chunks share (formik,
// react-query) into the startup bundle.
export { AccountScreen } from './account/AccountScreen';
export { DeleteAccountScreen } from './delete-account/DeleteAccountScreen';
export { PaywallScreen } from './paywall/PaywallScreen';
export { PrivacyScreen } from './privacy/PrivacyScreen';
export { SetPasswordScreen } from './set-password/SetPasswordScreen';
export { SignInScreen } from './sign-in/SignInScreen';
