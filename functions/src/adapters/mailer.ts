export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that users' text is never interpreted as markup. */
  text: string;
  /** Messages with equal keys get equal Message-ID headers, by which a mailbox can discard the later. */
  idempotencyKey?: string;
}

export interface Mailer {
  /** Rejects with `mail_unavailable` if the message was not accepted. */
  sendMail(message: MailMessage): Promise<void>;
}
