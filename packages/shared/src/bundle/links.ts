// Regular expressions instead of `URL`, which is incomplete in React Native.
const HTTPS_URL = /^https:\/\/[^\s/\\?#@]+(?:[/?#][^\s\\]*)?$/i;
const HTTP_URL = /^https?:\/\/[^\s/\\?#@]+(?:[/?#][^\s\\]*)?$/i;
const TELEPHONE_URL = /^tel:\+?[\d-]+$/i;
const MAIL_URL = /^mailto:[^\s@]+@[^\s@]+$/i;
/** A path with no scheme, host, backslash or control character. */
const RELATIVE_URL = /^(?!\/\/|\s)[^:\\\p{Cc}]+$/u;

/** Whether the app may hand `url` to another app: https, tel and mailto only. */
export function isAllowedLink(url: string): boolean {
  return HTTPS_URL.test(url) || TELEPHONE_URL.test(url) || MAIL_URL.test(url);
}

export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL.test(url);
}

/** Whether `url` is a path on the backend that stays below its root. */
export function isRelativeMediaUrl(url: string): boolean {
  return RELATIVE_URL.test(url) && !url.split('/').includes('..');
}

export function isMediaUrl(url: string): boolean {
  return HTTP_URL.test(url) || isRelativeMediaUrl(url);
}
