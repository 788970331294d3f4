import { CODE_MINUTES } from '@domain/schemas/signIn';
import type { Mail } from '../services';

const USE = `Type it into Gramsmith to sign in. It works once, for ${CODE_MINUTES} minutes.`;
const IGNORE =
  'If you didn’t ask for it, ignore this e-mail. Nobody can sign in without the code.';

export const signInMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Gramsmith sign-in code',
  text: `Your sign-in code is ${code}\n\n${USE}\n\n${IGNORE}\n`,
  html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Your Gramsmith sign-in code</title></head>
<body style="margin:0;padding:32px 16px;background:#F0593F;color:#171717;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <p style="margin:0 0 24px;color:#FFFFFF;font-size:28px;font-weight:700;text-align:center">Gramsmith</p>
  <div style="max-width:380px;margin:0 auto;padding:24px;background:#FFFFFF;border-radius:16px">
    <h1 style="margin:0 0 16px;font-size:20px">Your sign-in code</h1>
    <p style="margin:0 0 16px;padding:16px;background:#FFF1EC;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:4px;text-align:center">${code}</p>
    <p style="margin:0 0 16px;font-size:16px;line-height:24px">${USE}</p>
    <p style="margin:0;color:#666666;font-size:14px;line-height:20px">${IGNORE}</p>
  </div>
</body>
</html>`,
});
