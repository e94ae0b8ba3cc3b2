import { functionsUrl, urlOf } from './stack.js';

async function post(url, body, idToken) {
  const headers = { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) };
  const answer = await (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  if (answer.error) throw Object.assign(new Error(answer.error.message), answer.error);
  return answer;
}

/** A call to the Auth emulator's REST API, such as `signInWithPassword`. */
export const callAuth = (method, body) =>
  post(`${urlOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`, body);

export async function idTokenOf({ signInEmail, password }) {
  return (await callAuth('signInWithPassword', { email: signInEmail, password, returnSecureToken: true })).idToken;
}

/** An action through the Functions emulator, as the app calls it. `callable` is memberAction or staffAction. */
export async function callAction(idToken, callable, action, input) {
  return (await post(`${functionsUrl}/${callable}`, { data: { action, input } }, idToken)).result;
}
