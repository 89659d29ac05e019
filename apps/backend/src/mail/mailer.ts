export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
  /** Rejects if the mail server refuses a connection or the login. Sends nothing. */
  verifyConnection(): Promise<void>;
}
