import { lowerAscii, tidyLine } from './text.js';

/** `pages` are first path parts that are not profiles; `needsAt` platforms mark every profile with @ instead. */
export const PLATFORMS = {
  instagram: {
    label: 'Instagram',
    hosts: ['instagram.com', 'instagr.am'],
    handle: /^[\w.]{1,30}$/,
    allowed: 'up to 30 letters, digits, dots and underscores',
    pages: ['p', 'reel', 'reels', 'tv', 'stories', 'explore', 'accounts', 'direct', 'share', 's', 'invites'],
  },
  tiktok: {
    label: 'TikTok',
    hosts: ['tiktok.com'],
    handle: /^[\w.]{1,24}$/,
    allowed: 'up to 24 letters, digits, dots and underscores',
    needsAt: true,
  },
  youtube: {
    label: 'YouTube',
    hosts: ['youtube.com', 'youtu.be'],
    handle: /^[\p{L}\p{M}\p{N}_.·-]{1,30}$/u,
    allowed: 'up to 30 letters, digits, dots, dashes and underscores',
    needsAt: true,
  },
  x: {
    label: 'X',
    hosts: ['x.com', 'twitter.com'],
    handle: /^\w{1,15}$/,
    allowed: 'up to 15 letters, digits and underscores',
    pages: ['i', 'home', 'search', 'explore', 'intent', 'hashtag', 'share', 'settings', 'messages'],
  },
  facebook: {
    label: 'Facebook',
    hosts: ['facebook.com', 'fb.com'],
    handle: /^[a-zA-Z\d.-]{1,50}$/,
    allowed: 'up to 50 letters, digits, dots and dashes',
    pages: ['share', 'groups', 'events', 'watch', 'reel', 'photo', 'pages', 'people', 'p', 'stories', 'marketplace'],
  },
  vimeo: {
    label: 'Vimeo',
    hosts: ['vimeo.com'],
    handle: /^(?!\d+$)[\w-]{1,50}$/,
    allowed: 'up to 50 letters and digits, and is not a video number',
    pages: ['video', 'channels', 'groups', 'showcase', 'ondemand', 'manage', 'watch'],
  },
};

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
  const { label, needsAt, pages } = PLATFORMS[platform];
  const number = platform === 'facebook' && FACEBOOK_NUMBER.exec(path + query);
  if (number) return { value: number[1] };
  const first = decodePart(path.replace(/^\/_u\//, '/').split('/')[1] ?? '');
  const isPage = needsAt ? !first.startsWith('@') : pages.includes(first.toLowerCase()) || first.endsWith('.php');
  return !first || isPage
    ? { error: `This ${label} link does not name a profile. Type the handle.` }
    : { value: first };
}

function unwrapLink(platform, typed) {
  const [, scheme, host, path = '', query = ''] = LINK.exec(typed) ?? [];
  const linked = host && platformOfHost(lowerAscii(host));
  // "sample.user" has the shape of a host, and is a handle.
  if (!scheme && !linked && path.length < 2) return { value: typed.replace(/\/$/, '') };
  if (linked === platform) return readProfilePath(platform, path, query);
  return {
    error: `This link goes to ${linked ? PLATFORMS[linked].label : 'another site'}, not ${PLATFORMS[platform].label}.`,
  };
}

export function readHandle(platform, text) {
  if (!Object.hasOwn(PLATFORMS, platform)) return { error: 'Choose a platform from the list.' };
  const typed = tidyLine(text);
  if (typed.includes(' ')) return { error: 'A handle cannot contain spaces.' };
  if (typed.length > 500) return { error: 'This is too long for a handle or a profile link.' };
  const found = unwrapLink(platform, typed);
  if (found.error) return found;
  const { label, handle, allowed } = PLATFORMS[platform];
  const bare = found.value.replace(/^@/, '');
  const value = [bare, bare.replace(/[İı]/g, 'i')].find((spelling) => handle.test(spelling));
  return value ? { value } : { error: `On ${label}, a handle has ${allowed}.` };
}

export function profileLinkOf({ platform, handle }) {
  const { hosts, needsAt } = PLATFORMS[platform];
  return `https://${hosts[0]}/${needsAt ? '@' : ''}${encodeURIComponent(handle)}`;
}
