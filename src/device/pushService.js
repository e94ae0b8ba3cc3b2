const METHODS = ['registerToken', 'onMessage', 'setEnabled'];

/**
 * The PushService interface. An adapter's default export is made by this function, from:
 *
 * - `registerToken()`: stores this phone's token in the signed-in member's `pushToken`, and resolves to it.
 * - `onMessage(callback)`: calls back with each notification, as stored and with its `id`, that arrives while the app
 *   runs. Returns a function that stops this.
 * - `setEnabled(isEnabled)`: allows or ends delivery to this phone. `false` must make the token useless, may be
 *   repeated, and also comes just after a sign-out, when nothing can be written any more.
 *
 * The app itself asks for permission and shows what arrives: see banners.js.
 */
export function definePushService(adapter) {
  const missing = METHODS.filter((method) => typeof adapter[method] !== 'function');
  if (missing.length > 0) throw new Error(`This push adapter lacks ${missing.join(', ')}.`);
  return adapter;
}
