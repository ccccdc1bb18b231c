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

/** The host of an http(s) URL without `www.`, or undefined for any other URL. */
export function getUrlHost(url: string): string | undefined {
  return /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)/i.exec(url)?.[1];
}

/** What a rider would dial or paste: the number, the mail address or the whole web address. */
export function getLinkAddress(url: string): string {
  return url.replace(/^(?:tel|mailto):([^?]*).*$/i, '$1');
}
