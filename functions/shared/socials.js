import { labelsOf, t } from './language.js';
import { lowerAscii, tidyLine } from './text.js';

/** `pages` are first path parts that are not profiles; `needsAt` platforms mark every profile with @ instead. */
export const PLATFORMS = {
  instagram: {
    hosts: ['instagram.com', 'instagr.am'],
    handle: /^[\w.]{1,30}$/,
    pages: ['p', 'reel', 'reels', 'tv', 'stories', 'explore', 'accounts', 'direct', 'share', 's', 'invites'],
  },
  tiktok: {
    hosts: ['tiktok.com'],
    handle: /^[\w.]{1,24}$/,
    needsAt: true,
  },
  youtube: {
    hosts: ['youtube.com', 'youtu.be'],
    handle: /^[\p{L}\p{M}\p{N}_.·-]{1,30}$/u,
    needsAt: true,
  },
  x: {
    hosts: ['x.com', 'twitter.com'],
    handle: /^\w{1,15}$/,
    pages: ['i', 'home', 'search', 'explore', 'intent', 'hashtag', 'share', 'settings', 'messages'],
  },
  facebook: {
    hosts: ['facebook.com', 'fb.com'],
    handle: /^[a-zA-Z\d.-]{1,50}$/,
    pages: ['share', 'groups', 'events', 'watch', 'reel', 'photo', 'pages', 'people', 'p', 'stories', 'marketplace'],
  },
  vimeo: {
    hosts: ['vimeo.com'],
    handle: /^(?!\d+$)[\w-]{1,50}$/,
    pages: ['video', 'channels', 'groups', 'showcase', 'ondemand', 'manage', 'watch'],
  },
};

export const PLATFORM_NAMES = labelsOf('profile.platform', Object.keys(PLATFORMS));

/** A later release may store a platform that this one does not know. */
export const isKnownPlatform = (platform) => Object.hasOwn(PLATFORMS, platform);

const LINK = /^(https?:\/\/)?([^/?#@]+\.[^/?#@]+)(\/[^?#]*)?(\?[^#]*)?(?:#.*)?$/i;
const FACEBOOK_NUMBER = /^\/(?:profile\.php\/?\?(?:.*&)?id=|people\/[^/]+\/)(\d+)/;

function platformOfHost(host) {
  const isAt = (domain) => host === domain || host.endsWith(`.${domain}`);
  return Object.keys(PLATFORMS).find((platform) => PLATFORMS[platform].hosts.some(isAt));
}

function decodePart(part) {
  try {
    return decodeURIComponent(part);
  } catch {
    return part;
  }
}

function readProfilePath(platform, path, query) {
  const { needsAt, pages } = PLATFORMS[platform];
  const number = platform === 'facebook' && FACEBOOK_NUMBER.exec(path + query);
  if (number) return { value: number[1] };
  const first = decodePart(path.replace(/^\/_u\//, '/').split('/')[1] ?? '');
  const isPage = needsAt ? !first.startsWith('@') : pages.includes(first.toLowerCase()) || first.endsWith('.php');
  return !first || isPage
    ? { error: t('profile.handleFault.notProfile', { platform: PLATFORM_NAMES[platform] }) }
    : { value: first };
}

function unwrapLink(platform, typed) {
  const [, scheme, host, path = '', query = ''] = LINK.exec(typed) ?? [];
  const linked = host && platformOfHost(lowerAscii(host));
  // "sample.user" has the shape of a host, and is a handle.
  if (!scheme && !linked && path.length < 2) return { value: typed.replace(/\/$/, '') };
  if (linked === platform) return readProfilePath(platform, path, query);
  const names = { platform: PLATFORM_NAMES[platform], other: PLATFORM_NAMES[linked] };
  return { error: linked ? t('profile.handleFault.otherPlatform', names) : t('profile.handleFault.otherSite', names) };
}

export function readHandle(platform, text) {
  if (!isKnownPlatform(platform)) return { error: t('profile.handleFault.platform') };
  const typed = tidyLine(text);
  if (typed.includes(' ')) return { error: t('profile.handleFault.spaces') };
  if (typed.length > 500) return { error: t('profile.handleFault.tooLong') };
  const found = unwrapLink(platform, typed);
  if (found.error) return found;
  const { handle } = PLATFORMS[platform];
  const bare = found.value.replace(/^@/, '');
  const value = [bare, bare.replace(/[İı]/g, 'i')].find((spelling) => handle.test(spelling));
  return value ? { value } : { error: t(`profile.handleRule.${platform}`) };
}

export function profileLinkOf({ platform, handle }) {
  const { hosts, needsAt } = PLATFORMS[platform];
  return `https://${hosts[0]}/${needsAt ? '@' : ''}${encodeURIComponent(handle)}`;
}
