/** One unquoted address, in any script. It is slow to compile, so startup must not import it. */
export const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
export const MAX_EMAIL_LENGTH = 254;
