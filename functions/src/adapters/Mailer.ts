export type MailMessage = {to: string; subject: string; text: string};

export type Mailer = {
  /** Sends a plain-text message. Rejects unless the server accepts it. */
  send: (message: MailMessage) => Promise<void>;
};
