export type Mail = {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
};
export type Mailer = { send(mail: Mail): Promise<void> };
