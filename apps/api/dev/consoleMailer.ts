import type { Mailer } from '../src/modules/mail/mail.types';

export const consoleMailer: Mailer = {
  async send({ to, subject }) {
    console.log(`\nConsole mail to ${to}: ${subject}\n`);
  },
};
