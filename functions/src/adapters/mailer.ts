export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that users' text is never interpreted as markup. */
  text: string;
}

export interface Mailer {
  /** Rejects with `mail_unavailable` if the message was not accepted. */
  sendMail(message: MailMessage): Promise<void>;
}
