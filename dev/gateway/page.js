import { showAmount } from '../../functions/shared/amount.js';

const CHOICES = `
  <button name="state" value="succeeded">Approve</button>
  <button name="state" value="declined">Decline</button>
  <button name="state" value="cancelled">Cancel</button>`;
const FINISHED = '<p>This payment has ended.</p><button name="state" value="cancelled">Go back</button>';

export const drawSecurePage = ({ state, kurus = 0 }) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>3D Secure</title>
<style>
  form { display: grid; gap: 12px; max-width: 320px; margin: 48px auto; font: 16px system-ui; text-align: center }
  button { min-height: 48px; font: inherit }
</style>
<form method="post">
  <h1>3D Secure</h1>
  <p>A test bank. No card is charged.</p>
  <h2>${showAmount(kurus)}</h2>
  ${state === 'pending' ? CHOICES : FINISHED}
</form>
</html>`;
